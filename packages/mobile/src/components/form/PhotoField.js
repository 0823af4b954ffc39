import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * A required photo, with preview and retake. It offers the gallery when the camera is denied or
 * fails. Its value is the `photo` of the photo picker, or null.
 */
export function PhotoField({ control, name, label }) {
  const { t } = useTranslation();
  const { photoPicker } = getDeviceAdapters();
  const { field, fieldState } = useController({ control, name, rules: { required: t('photoField.required') } });
  const [failure, setFailure] = useState(null);
  const pick = useAction(async (launchPicker) => {
    const result = await launchPicker();
    if (result.photo) {
      field.onChange(result.photo);
      setFailure(null);
    } else if (result.failure) {
      setFailure(result.failure);
    }
  });
  const takePhoto = () => pick.run(photoPicker.takePhoto);

  return (
    <Column gap="md">
      {failure && <GalleryOffer failure={failure} onChoose={() => pick.run(photoPicker.choosePhoto)} />}
      <ErrorNotice error={pick.error} />
      <FieldFrame errorMessage={fieldState.error?.message}>
        {field.value ? (
          <PhotoPreview uri={field.value.uri} label={label} onRetake={takePhoto} />
        ) : (
          <CameraButton isInvalid={fieldState.invalid} onPress={takePhoto} />
        )}
      </FieldFrame>
    </Column>
  );
}

function CameraButton({ isInvalid, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('photoField.take')}
      onPress={onPress}
      style={[styles.frame, styles.emptyFrame, isInvalid && styles.invalidFrame]}
    >
      <IconTile name="camera-outline" size={64} isRound />
      <Text variant="heading" color="accentText" align="center">
        {t('photoField.take')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('photoField.permissionHint')}
      </Text>
    </Touchable>
  );
}

function PhotoPreview({ uri, label, onRetake }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md">
      <View style={[styles.frame, styles.previewFrame]}>
        <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      </View>
      <Button variant="secondary" icon="camera-reverse-outline" label={t('photoField.retake')} onPress={onRetake} />
    </Column>
  );
}

function GalleryOffer({ failure, onChoose }) {
  const { t } = useTranslation();
  const openSettings = { label: t('photoField.openSettings'), onPress: getDeviceAdapters().photoPicker.openSettings };
  return (
    <>
      <Notice
        tone="warning"
        message={t(`photoField.failure.${failure}`)}
        action={failure === 'denied' ? openSettings : undefined}
      />
      <Button variant="secondary" icon="images-outline" label={t('photoField.choose')} onPress={onChoose} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderRadius: radii.summaryCard, backgroundColor: colors.surface, overflow: 'hidden' },
  emptyFrame: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  invalidFrame: { borderColor: colors.negative },
  previewFrame: { aspectRatio: 3 / 2, borderColor: colors.border },
}));
