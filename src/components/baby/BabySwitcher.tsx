import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PlusIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBabies } from '@/store/selectors';
import { activeBabySelected } from '@/store/settingsSlice';

import { BabyAvatar } from './BabyAvatar';

interface BabySwitcherProps {
  activeBabyId: string;
  /** Shown at the end of the last line. */
  trailing: ReactNode;
}

export function BabySwitcher({ activeBabyId, trailing }: BabySwitcherProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const babies = useAppSelector(selectBabies);
  return (
    <Row wrap role="radiogroup" aria-label={t('baby.switcher')}>
      {babies.map((baby) => (
        <Pill
          key={baby.id}
          label={baby.name}
          leading={<BabyAvatar baby={baby} size={32} />}
          isSelected={baby.id === activeBabyId}
          onPress={() => dispatch(activeBabySelected(baby.id))}
          style={styles.pill}
        />
      ))}
      <IconButton
        icon={PlusIcon}
        label={t('baby.add')}
        onPress={() => navigation.navigate('BabyEditor')}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: 228, paddingLeft: 5, paddingRight: 14 },
});
