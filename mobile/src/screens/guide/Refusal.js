import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { openLink } from '../../services/links';
import { showError } from '../../services/toast';

const TONES = { self_harm: 'info', prescription: 'warning' };

const dial = (number) =>
  openLink(`tel:${number}`).catch(() => showError(`Dial ${number} on a phone.`));

/** The safety message that replaces an answer, with its numbers one tap away. */
const Refusal = ({ reason, summary }) => {
  const urgent = reason !== 'prescription';

  return (
    <>
      <Banner tone={TONES[reason] ?? 'error'} icon="medkit">
        {summary}
      </Banner>
      {reason === 'self_harm' && (
        <Button title="Call Tele-MANAS 14416" icon="call" onPress={() => dial('14416')} />
      )}
      {urgent && (
        <Button title="Call 112" icon="call" variant="danger" onPress={() => dial('112')} />
      )}
    </>
  );
};

export default Refusal;
