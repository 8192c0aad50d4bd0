import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayers, type LayerFilters } from '../../../../api/layersApi';
import { Chip } from '../../../../components/common/Chip';
import { ChipRow } from '../../../../components/common/ChipRow';
import { useCoarsePosition } from '../../../../location/position';
import { spacing } from '../../../../styles/tokens';
import { InvitationList } from './InvitationList';
import { LayerList } from './LayerList';
import { LocationNotice } from './LocationNotice';
import { NoLayers, type LayerListName } from './NoLayers';
import { ThemeFilter } from './ThemeFilter';

const listNames: LayerListName[] = ['nearby', 'followed', 'mine'];

export function LayerBrowser({ onExplore }: { onExplore: () => void }) {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  const [listName, setListName] = useState<LayerListName>('nearby');
  const [theme, setTheme] = useState<string>();
  const isPositionMissing = listName === 'nearby' && position === null;
  const filters: LayerFilters = {
    list: isPositionMissing ? 'all' : listName,
    lat: position?.lat,
    lng: position?.lng,
  };
  const layersQuery = useLayers({ ...filters, theme });

  return (
    <>
      <ChipRow style={styles.chips}>
        {listNames.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`layers.list.${name}`)}
            isSelected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
        <ThemeFilter filters={filters} theme={theme} onChange={setTheme} />
      </ChipRow>
      <LayerList
        key={`${listName}:${theme}`}
        query={layersQuery}
        header={
          <>
            <InvitationList />
            {isPositionMissing && <LocationNotice />}
          </>
        }
        emptyState={
          <NoLayers
            listName={listName}
            theme={theme}
            onClearTheme={() => setTheme(undefined)}
            onExplore={onExplore}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: spacing.sm } });
