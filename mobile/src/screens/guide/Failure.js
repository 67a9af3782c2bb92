import { QUESTIONS_PER_DAY } from '../../../../rules/guide.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

const MESSAGES = {
  limit: `Daily limit reached. You can ask ${QUESTIONS_PER_DAY} questions a day, so try again tomorrow.`,
  busy: 'Too many requests. Try again in a minute.',
  timeout: 'The Guide took too long to answer.',
  unanswered: 'The Guide could not answer that. Try again, or put it another way.',
  interrupted: 'The app closed before the answer came.',
  unreachable: "Couldn't reach the Guide.",
};

const Failure = ({ failure, canRetry, onRetry }) => (
  <>
    <Banner tone="warning">{MESSAGES[failure] ?? MESSAGES.unreachable}</Banner>
    <Button
      title="Retry"
      icon="refresh"
      variant="secondary"
      disabled={!canRetry}
      onPress={onRetry}
    />
  </>
);

export default Failure;
