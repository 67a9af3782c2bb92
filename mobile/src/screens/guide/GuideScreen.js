import { StyleSheet, View } from 'react-native';
import { QUESTION_MAX_LENGTH } from '../../../../rules/guide.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import TextField from '../../components/TextField';
import { useGuide } from '../../hooks/useGuide';
import { colors, space } from '../../styles';
import Exchange from './Exchange';

const EXAMPLES = [
  'What helps with tiredness?',
  'How can I sleep better?',
  'What builds strong bones?',
];

const GuideScreen = () => {
  const { online, exchanges, question, setQuestion, canAsk, ask, retry } = useGuide();
  const [latest, ...earlier] = exchanges;

  return (
    <Screen
      title="Guide"
      belowHeader={
        <Banner>
          Information only, not medical advice. Consult a qualified doctor before starting any
          supplement.
        </Banner>
      }
    >
      <TextField
        label="Your question"
        placeholder="Describe a goal in your own words"
        multiline
        maxLength={QUESTION_MAX_LENGTH}
        value={question}
        onChangeText={setQuestion}
        style={styles.box}
      />
      <View style={styles.askRow}>
        <AppText variant="caption" color={colors.secondary} style={styles.count}>
          {question.length} of {QUESTION_MAX_LENGTH} characters
        </AppText>
        <Button title="Ask" disabled={!canAsk} onPress={ask} style={styles.ask} />
      </View>
      {!online && (
        <Banner tone="warning" icon="cloud-offline">
          You’re offline. Connect to ask a question. In an emergency, call 112.
        </Banner>
      )}

      {latest && <Exchange key={latest.id} exchange={latest} online={online} onRetry={retry} />}
      {earlier.length > 0 && <SectionTitle>Earlier questions</SectionTitle>}
      {earlier.map((exchange) => (
        <Exchange key={exchange.id} exchange={exchange} online={online} onRetry={retry} foldable />
      ))}

      {!latest && !question && (
        <View style={styles.examples}>
          <SectionTitle>Try asking</SectionTitle>
          {EXAMPLES.map((example) => (
            <Chip key={example} title={example} onPress={() => setQuestion(example)} />
          ))}
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: 72 },
  askRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: -space.xs },
  count: { flex: 1 },
  ask: { minWidth: 112 },
  examples: { alignItems: 'flex-start', gap: space.xs },
});

export default GuideScreen;
