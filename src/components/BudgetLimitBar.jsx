import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import ProgressBar from './ProgressBar';
import Row from './Row';

const LEVEL_APPEARANCE = {
  normal: {barColor: 'accent', textColor: 'textOnTint'},
  warning: {barColor: 'warningFill', textColor: 'warning', icon: TriangleAlert},
  exceeded: {barColor: 'danger', textColor: 'danger', icon: OctagonAlert},
};

/** usage is the result of getBudgetUsage. caption goes under the bar, and children at the end of its line. */
function BudgetLimitBar({usage, caption, children}) {
  const {t} = useLanguage();
  const {barColor, textColor, icon} = LEVEL_APPEARANCE[usage.level];

  return (
    <Column gap="sm">
      <ProgressBar
        percent={usage.percent}
        color={barColor}
        label={t(`budget.limit.levels.${usage.level}`)}
      />
      <Row gap="xs" justify="space-between" isWrapped>
        <Row gap="xs" style={styles.shrinkable}>
          {icon && <Icon glyph={icon} size={16} color={textColor} />}
          <AppText
            variant="detail"
            weight={icon ? 'medium' : 'regular'}
            color={textColor}
            style={styles.shrinkable}>
            {caption}
          </AppText>
        </Row>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrinkable: {flexShrink: 1},
});

export default BudgetLimitBar;
