import BottomBar from '../../components/BottomBar';
import Column from '../../components/Column';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';

/** A step without text input; footer is stacked in the bottom bar. */
function StepScreen({title, footer, children}) {
  return (
    <Screen>
      <Header title={title} />
      <ScrollContent isInset>{children}</ScrollContent>
      <BottomBar>
        <Column isFlexible gap="sm">
          {footer}
        </Column>
      </BottomBar>
    </Screen>
  );
}

export default StepScreen;
