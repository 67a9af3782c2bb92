import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Spinner from '../../components/Spinner';
import Touchable from '../../components/Touchable';
import { colors, space } from '../../styles';
import { dateLabel, dateOf } from '../../utils/reminders/calendar';
import { joinFacts } from '../../utils/text';
import Answer from './Answer';
import Failure from './Failure';
import Refusal from './Refusal';

const STATUS_NOTES = { pending: 'Waiting', failed: 'Not answered' };

/** A question and what came of it. A `foldable` one shows only the question until it is tapped. */
const Exchange = ({ exchange, foldable, online, onRetry }) => {
  const [open, setOpen] = useState(!foldable);
  const { id, question, status, at } = exchange;
  const facts = joinFacts(dateLabel(dateOf(new Date(at))), STATUS_NOTES[status]);

  return (
    <Card flush>
      {foldable ? (
        <Touchable
          label={`${question}, ${facts}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.question}
        >
          <View style={styles.words}>
            <AppText strong numberOfLines={open ? undefined : 2}>
              {question}
            </AppText>
            <AppText variant="small" color={colors.secondary}>
              {facts}
            </AppText>
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
      ) : (
        <AppText strong heading={2} style={styles.question}>
          {question}
        </AppText>
      )}
      {open && (
        <View aria-live="polite" style={styles.outcome}>
          {status === 'pending' && <Spinner label="Waiting for the answer" />}
          {status === 'answered' && <Answer {...exchange} />}
          {status === 'refused' && <Refusal {...exchange} />}
          {status === 'failed' && (
            <Failure failure={exchange.failure} canRetry={online} onRetry={() => onRetry(id)} />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  outcome: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export default Exchange;
