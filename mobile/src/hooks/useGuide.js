import { useState } from 'react';
import { Keyboard } from 'react-native';
import { isQuestion } from '../../../rules/guide.js';
import { askGuide, retryGuide } from '../services/guide';
import { feelTap } from '../services/haptics';
import { useGuideStore } from '../state/guideStore';
import { useOnline } from './useOnline';

export function useGuide() {
  const online = useOnline();
  const exchanges = useGuideStore((guide) => guide.exchanges);
  const [question, setQuestion] = useState('');

  return {
    online,
    exchanges,
    question,
    setQuestion,
    canAsk: online && isQuestion(question),
    ask: () => {
      feelTap();
      Keyboard.dismiss();
      setQuestion('');
      askGuide(question.trim());
    },
    retry: retryGuide,
  };
}
