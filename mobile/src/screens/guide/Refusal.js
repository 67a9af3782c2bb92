import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { openLink } from '../../services/links';
import { showError } from '../../services/toast';

const TONES = { self_harm: 'info', prescription: 'warning', unrecognised: 'info' };

const dial = (number) =>
  openLink(`tel:${number}`).catch(() => showError(`Dial ${number} on a phone.`));

/** The safety message that replaces an answer, with its numbers one tap away. */
const Refusal = ({ reason, summary }) => {
  // An unrecognised question is most often harmless, so its numbers are offered without alarm.
  const quiet = reason === 'unrecognised';

  return (
    <>
      <Banner tone={TONES[reason] ?? 'error'} icon={quiet ? 'help-circle' : 'medkit'}>
        {summary}
      </Banner>
      {(quiet || reason === 'self_harm') && (
        <Button
          title="Call Tele-MANAS 14416"
          icon="call"
          variant={quiet ? 'secondary' : 'primary'}
          onPress={() => dial('14416')}
        />
      )}
      {reason !== 'prescription' && (
        <Button
          title="Call 112"
          icon="call"
          variant={quiet ? 'secondary' : 'danger'}
          onPress={() => dial('112')}
        />
      )}
    </>
  );
};

export default Refusal;
