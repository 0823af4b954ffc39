import { ListCard } from '../../components/Card';
import { Chip, Chips } from '../../components/Chips';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../stores/connectivityStore';

/** Questions that one tap sends: on one scrolling line or, with `isList`, one per row. */
export function SuggestedQuestions({ questions, onSend, isList = false }) {
  const isOffline = useIsOffline();
  const sending = useAction(onSend);
  const buildTouchProps = (text) => ({ disabled: isOffline, onPress: () => sending.run({ text }) });

  if (isList) {
    return (
      <ListCard>
        {questions.map((text) => (
          <ListRow key={text} title={text} aria-label={text} {...buildTouchProps(text)} />
        ))}
      </ListCard>
    );
  }
  return (
    <Chips options={[]}>
      {questions.map((text) => (
        <Chip key={text} label={text} {...buildTouchProps(text)} />
      ))}
    </Chips>
  );
}
