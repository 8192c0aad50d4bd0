import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { hasLayerFilter, type ChipFilters } from '../chipFilters';
import type { MapScope } from '../hooks/useMapArea';
import { LayerFilterSheet } from './LayerFilterSheet';

const toggles = [
  { name: 'following', icon: 'people-outline' },
  { name: 'picks', icon: 'star-outline' },
  { name: 'today', icon: 'time-outline' },
] as const;

interface FilterChipsProps {
  scope: MapScope;
  onScopeChange: (scope: MapScope) => void;
  filters: ChipFilters;
  onFiltersChange: (filters: ChipFilters) => void;
}

export function FilterChips({
  scope,
  onScopeChange,
  filters,
  onFiltersChange,
}: FilterChipsProps) {
  const { t } = useTranslation();
  const [isLayerSheetVisible, setIsLayerSheetVisible] = useState(false);
  const { layers } = filters;
  const chosenLayerCount = layers === 'followed' ? 0 : layers.length;

  return (
    <>
      <ChipRow>
        <SegmentedControl
          isFloating
          label={t('map.scope.label')}
          options={[
            { value: 'local', label: t('map.scope.local') },
            { value: 'global', label: t('map.scope.global') },
          ]}
          value={scope}
          onChange={onScopeChange}
        />
        <Chip
          isFloating
          icon="layers-outline"
          label={
            chosenLayerCount > 0
              ? t('map.chips.chosenLayers', { count: chosenLayerCount })
              : t('map.chips.layers')
          }
          isSelected={hasLayerFilter(layers)}
          onPress={() => setIsLayerSheetVisible(true)}
        />
        {toggles.map(({ name, icon }) => (
          <Chip
            key={name}
            isFloating
            icon={icon}
            label={t(`map.chips.${name}`)}
            isSelected={filters[name]}
            onPress={() =>
              onFiltersChange({ ...filters, [name]: !filters[name] })
            }
          />
        ))}
      </ChipRow>
      <LayerFilterSheet
        isVisible={isLayerSheetVisible}
        onClose={() => setIsLayerSheetVisible(false)}
        value={layers}
        onChange={value => onFiltersChange({ ...filters, layers: value })}
      />
    </>
  );
}
