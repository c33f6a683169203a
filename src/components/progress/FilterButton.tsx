import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { SlidersHorizontalIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';

import { FilterSheet, type FilterSheetProps } from './FilterSheet';

/** Opens the filter sheet, without re-rendering the grid behind it. */
export function FilterButton(sheetProps: Omit<FilterSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pill
        label={t('progress.filters')}
        leading={<Icon icon={SlidersHorizontalIcon} size={18} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FilterSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
