import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** A form with no id for its record makes a new one. */
export type Routes = {
  Projects: undefined;
  ProjectForm: { projectId?: string };
  Project: { projectId: string };
  MaterialForm: { projectId: string; materialId?: string };
  Material: { projectId: string; materialId: string };
  QuoteForm: { projectId: string; materialId: string; quoteId?: string };
  Calculation: { projectId: string; materialId: string; quoteId: string };
  Purchases: { projectId: string };
  Purchase: { projectId: string; batchId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
