import { useNavigation } from '@react-navigation/native';

import { useFormAction } from '../../hooks/useFormAction';
import { previewHedge } from '../../services/api/hedges';

/** Returns the form action that previews `buildInput(values)` and opens its review. */
export function useRequestPreview(form, buildInput) {
  const navigation = useNavigation();
  return useFormAction(form, async (values) => {
    const input = buildInput(values);
    navigation.navigate('HedgeRequestReview', { input, preview: await previewHedge(input) });
  });
}
