import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PurchaseKind } from '@/planning/ledger';
import type { PhotoOwner } from '@/planning/records';

/** A form with no id, or with one that is not saved yet, makes a new record. */
export type Routes = {
  Projects: undefined;
  ProjectForm: { projectId?: string };
  Project: { projectId: string };
  MaterialForm: { projectId: string; materialId?: string };
  Material: { projectId: string; materialId: string };
  QuoteForm: { projectId: string; materialId: string; quoteId?: string };
  Calculation: { projectId: string; materialId: string; quoteId: string };
  Purchases: { projectId: string; tab: 'To buy' | 'Bought' };
  Purchase: {
    projectId: string;
    purchaseId?: string;
    /** A new purchase starts with what is still short, in the packs of these quotes. */
    quoteIds?: string[];
    kind?: PurchaseKind;
    /** The purchase that a new return starts from. */
    returnOf?: string;
    /** The material whose line to scroll to. */
    atMaterial?: string;
  };
  Viewer: { owner: PhotoOwner; index: number };
  Backup: undefined;
  Privacy: undefined;
};

export type AnyRoute = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
