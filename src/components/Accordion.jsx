import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme/metrics';
import Icon from './Icon';
import ListRow from './ListRow';

function Accordion({
  title,
  subtitle,
  leading,
  isInitiallyOpen = false,
  children,
}) {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  return (
    <View style={[styles.accordion, {borderColor: colors.border}]}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={
          <Icon
            glyph={isOpen ? ChevronUp : ChevronDown}
            size={20}
            color="textSecondary"
          />
        }
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      />
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  accordion: {borderBottomWidth: 1},
  header: {paddingHorizontal: 0, paddingVertical: spacing.md},
  body: {gap: spacing.md, paddingBottom: spacing.lg},
});

export default Accordion;
