import {memo} from 'react';
import {getHeadacheRisk} from '../catalog/headacheRisk';
import {useCatalog} from '../context/CatalogContext';
import {usePerfumeText} from '../hooks/usePerfumeText';
import {joinFacts} from '../i18n/createLocalizer';
import Column from './Column';
import ListRow from './ListRow';
import OptionRow from './OptionRow';
import PerfumeImage from './PerfumeImage';
import RiskBadge from './RiskBadge';
import TriggerBadge from './TriggerBadge';

/**
 * Shows brand and year, and the headache badges, unless subtitle or trailing
 * replaces them. With isSelected defined, the row is a checkbox.
 */
function PerfumeRow({
  perfume,
  subtitle,
  trailing,
  isSelected,
  onPress,
  ...rowProps
}) {
  const catalog = useCatalog();
  const {name, brandName} = usePerfumeText(perfume);
  const sharedProps = {
    title: name,
    subtitle: subtitle ?? joinFacts([brandName, perfume.year]),
    leading: <PerfumeImage perfume={perfume} />,
    onPress: () => onPress(perfume),
    ...rowProps,
  };

  if (isSelected !== undefined) {
    return (
      <OptionRow role="checkbox" isSelected={isSelected} {...sharedProps}>
        <Column align="flex-start">
          <TriggerBadge perfume={perfume} />
        </Column>
      </OptionRow>
    );
  }
  const badges = (
    <Column gap="xs" align="flex-end">
      <RiskBadge risk={getHeadacheRisk(catalog, perfume)} />
      <TriggerBadge perfume={perfume} />
    </Column>
  );
  return (
    <ListRow
      trailing={trailing === undefined ? badges : trailing}
      {...sharedProps}
    />
  );
}

export default memo(PerfumeRow);
