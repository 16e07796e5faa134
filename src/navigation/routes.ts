import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MaterialValues } from '@/planning/input/materialForm';
import type { PurchaseValues } from '@/planning/input/purchaseForm';

/** Set on the screen that was adding a photo when Android ended the app. */
type Resumable<Values> = { resumed?: { values?: Values } };

/** A form with no id for its record makes a new one. */
export type Routes = {
  Projects: undefined;
  ProjectForm: { projectId?: string };
  Project: { projectId: string };
  MaterialForm: { projectId: string; materialId?: string } & Resumable<MaterialValues>;
  Material: { projectId: string; materialId: string } & Resumable<never>;
  QuoteForm: { projectId: string; materialId: string; quoteId?: string };
  Calculation: { projectId: string; materialId: string; quoteId: string };
  Purchases: { projectId: string };
  Purchase: { projectId: string; purchaseId?: string } & Resumable<PurchaseValues>;
  Viewer: { index: number };
  Backup: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
