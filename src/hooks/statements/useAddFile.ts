import { useNavigation } from '@react-navigation/native';

export function useAddFile(): (accountId?: string) => Promise<void> {
  const navigation = useNavigation();
  return async (accountId) => navigation.navigate('ImportStatement', { accountId });
}
