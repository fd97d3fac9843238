import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

const TONE_ICONS = {
  accent: Info,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

/** tone is 'accent', 'warning' or 'danger'. A danger callout reports a failure, so it is announced. */
function Callout({tone, icon = TONE_ICONS[tone], title, message}) {
  const isFailure = tone === 'danger';

  useEffect(() => {
    if (isFailure) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isFailure, title]);

  return (
    <Card
      fill={`${tone}Surface`}
      role={isFailure ? 'alert' : undefined}
      accessible>
      <Row gap="md" align="flex-start">
        <Icon glyph={icon} size={20} color={tone} />
        <Column isFlexible gap="xs">
          <AppText weight="semibold" color={tone}>
            {title}
          </AppText>
          <AppText variant="detail" color="textOnTint">
            {message}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export default Callout;
