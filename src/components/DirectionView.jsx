import {View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useServices} from '../context/ServicesContext';

/** Lays out its children in direction, which defaults to that of the app language. */
function DirectionView({direction, style, ...viewProps}) {
  const {layout} = useServices();
  const language = useLanguage();
  const appliedDirection = direction ?? language.direction;

  return (
    <View
      style={[{direction: appliedDirection}, style]}
      {...layout.getDirectionProps(appliedDirection)}
      {...viewProps}
    />
  );
}

export default DirectionView;
