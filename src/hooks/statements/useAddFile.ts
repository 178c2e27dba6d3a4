import { useNavigation } from '@react-navigation/native';
import { pickFile } from '../../services/statements/filePicker';
import type { PickedFile } from '../../types/pickedFile';

// A page's parameters go into its address, so the file goes beside them.
let handedOver: PickedFile | null = null;

export function takeHandedOverFile(): PickedFile | null {
  const file = handedOver;
  handedOver = null;
  return file;
}

/** Opens the picker straight from a tap, and then the preview. With no file, the page explains how to get one. */
export function useAddFile(): (accountId?: string) => Promise<void> {
  const navigation = useNavigation();
  return async (accountId) => {
    handedOver = await pickFile().catch(() => null);
    navigation.navigate('ImportStatement', accountId ? { accountId } : undefined);
  };
}
