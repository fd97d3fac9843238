import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const TONE_ICONS = {
  accent: Info,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

/** A title and an optional message beside an icon, on a tint; tone is 'accent', 'warning' or 'danger'. */
function Notice({tone, icon = TONE_ICONS[tone], title, message, ...cardProps}) {
  return (
    <Card fill={`${tone}Surface`} accessible {...cardProps}>
      <Row gap="md" align={message ? 'flex-start' : 'center'}>
        <Icon glyph={icon} size={20} color={tone} />
        <Column isFlexible gap="xs">
          <AppText variant="label" weight="semibold" color={tone}>
            {title}
          </AppText>
          {message && (
            <AppText variant="detail" color="textOnTint">
              {message}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export default Notice;
