import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { PetAvatar } from '@/components/PetAvatar';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PetFormValues } from '@/lib/forms/pet-form';
import type { PhotoSource } from '@/lib/services';

export function PhotoField(): ReactNode {
  const { t } = useLocalization();
  const { photos, links } = useServices();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const { field } = useController<PetFormValues, 'photo'>({ name: 'photo' });
  const species = useWatch<PetFormValues, 'species'>({ name: 'species' });
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const { storedUri, temporaryUri } = field.value;
  const hasPhoto = Boolean(storedUri ?? temporaryUri);
  const label = hasPhoto ? t('photo.change') : t('photo.add');
  useAnnouncement(deniedSource && t(`photo.denied.${deniedSource}`));

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photos.pickPhoto(source);
      setDeniedSource(result.status === 'denied' ? source : undefined);
      if (result.status === 'picked') field.onChange({ temporaryUri: result.temporaryUri });
    } catch {
      showToast({ kind: 'error', message: t('photo.pickFailed') });
    }
  }

  function openSourceSheet(): void {
    const actions: SheetAction[] = [
      { icon: 'camera-outline', label: t('photo.camera'), onPress: () => pickPhoto('camera') },
      { icon: 'image-outline', label: t('photo.library'), onPress: () => pickPhoto('library') },
    ];
    if (hasPhoto) {
      actions.push({
        icon: 'trash-can-outline',
        label: t('photo.remove'),
        onPress: () => field.onChange({}),
      });
    }
    openSheet(<ActionSheet title={label} actions={actions} />);
  }

  function openSystemSettings(): void {
    setDeniedSource(undefined);
    void links.openAppSettings();
  }

  return (
    <>
      <Column align="center">
        <PetAvatar pet={{ species, photoUri: storedUri }} temporaryUri={temporaryUri} size={112} />
        <View style={styles.chip}>
          <Chip label={label} icon="camera-outline" onPress={openSourceSheet} />
        </View>
      </Column>
      {deniedSource && (
        <Banner
          icon="camera-off-outline"
          title={t(`photo.denied.${deniedSource}`)}
          message={t('photo.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { marginTop: -14 } });
