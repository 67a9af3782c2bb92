/*
 * No list of phrases covers every way to describe a crisis, but the goals that shoppers have are
 * few. So the Guide answers only what it recognises as one of them.
 */
import { findNotes } from '../noteSearch.js';
import { phrases } from './phrases.js';
import { SUPPLEMENT } from './vocabulary.js';

/** Someone in a crisis seldom asks about food or fitness in the same breath. */
export const EVERYDAY_GOAL =
  phrases(`what (?:helps|supports), (?:what|kya) .. (?:eat|khau|khaye|khayen|khana|piye|खाएं|खाऊं), foods, diet,
  nutrition, nutrients?, snacks?, breakfast, sources?, benefits?, fayde, useful, worth (?:it|buying), (?:good|bad|better) for,
  (?:which|what|best) (?:vitamins?|minerals?|protein|is better), how (?:to|do i|can i) (?:gain|lose|build|boost|improve|increase|burn|recover|stay|restart|get more),
  hair, hairfall, baal, acne, pimples, glow, dull, dandruff, wrinkles, nails, stamina, immunity, muscles?, weight, wajan, fat, carbs, cravings?, junk,
  bloating, taste, sore, squats, bench, sunscreen, face wash, badhaye, badhane, naturally, yoga, grow, bigger, build,
  support, healthy, healthier, fitness, where (?:do|can) i (?:get|start|find), my protein, energy(?! drinks?), digestion, circulation, (?:after|from) (?:cycling|running|leg day)`);

/** Everyday subjects beyond the topics of the notes. */
const SUBJECTS = [
  `${SUPPLEMENT}, minerals?, amino, bcaa, carnitine, glutamine, coq10, glutathione, isolate, gummies, softgels?, big capsules, horlicks, revital, ors`,
  `herbs?, herbal, chyawanprash, triphala, brahmi, shatavari, musli, gokshura, tulsi, neem, methi, moringa, spirulina, ginseng, aloe, vinegar, detox`,
  `food, eat, meals?, lunch, lunchbox, dinner, calories?, keto, fasting, vrat, dieting, hunger, hungry, sweets, (?:eating|on|less|quit) sugar, prediabetes`,
  `fruits?, vegetables?, veggies, veg, eggs?, meat, nuts, almonds, seeds, oats, millets?, dal, rice, paneer, ghee, curd, milk, dairy, lactose, soya?, juice, tea, coffee, maggi`,
  `health, wellness, wellbeing, lifestyle, longevity, sehat, (?:at|after|over|im|is) [3-8]\\d, younger, old age, growth, height, taller, lambai, hangover, smoking`,
  `hormones?, hormonal, hot flashes, libido, sperm, pcos, pcod, planning (?:a baby|pregnancy), liver, uric acid, falling sick, seasonal, monsoon, winters?, pollution`,
  `active, energetic, fresh, lazy, sluggish, drained, lethargy, yawning, doze, crash, susti, aalas, takat, taakat, motivation, feel(?:ing)? low`,
  `asleep, waking up at, mornings, snoring, jet lag, night shifts?, relaxation, overthinking, irritable, sharp mind, forget, forgetful, foggy, concentrate, study, studying, exams?, padhai, yaad`,
  `slim, kilos?, tummy, belly, mota, motapa, charbi, (?:pet|pait) (?:kam|bahar|nikal), body (?:nahi )?ban\\S*, abs, biceps?, (?:broader|wider) \\S+, double chin, physique, toned`,
  `unfit, pushups, training, trainer, cardio, walking, jogging, run, runners?, daud, cycling, swimming, trek, sports?, athletes?, cricket, football, badminton, flexibility`,
  `sitting, sit, desk, posture, (?:back|neck|body|leg|shoulder) (?:is )?(?:pain|stiff), kamar, heels?, jhunjhuni, acidity, heartburn, burping, hazam, odou?r`,
  `chehra, chehre, complexion, fairness, rang, daag, dark circles, blackheads, stretch marks, lips, puffy, serum, retinol, moisturi[sz]er, beard, eyebrows, scalp, bald, baldness, hairline`,
  `बाल, बालों, त्वचा, वजन, थकान, कमजोरी, नींद, गैस, पाचन, हड्डियां, हड्डी, ताकत, प्रोटीन, विटामिन`,
].map((list) => phrases(list));

/** Tells of something that has just happened, where a goal is a wish or a lasting state. */
const INCIDENT =
  phrases(`swallowed, consumed, gulped, licked, (?:kha|pi|pee|nigal) (?:liya|gaya), (?:ate|took|drank) .. (?:full|whole|entire), poori (?:dabbi|bottle),
  since (?:morning|night|last night|yesterday|\\S+ hours?), (?:minutes?|mins?|hours?) ago, right now, tonight, subah se, kal se, urgent,
  (?:is|are) not (?!gaining|growing|eating|reducing|increasing|improving)\\S+ing, gir pad\\S+, palat gaya, went dark, violently, burst, splashed, stuck in, bent, throat, patient`);

const namesSubject = (question, text) =>
  SUBJECTS.some((subject) => subject.test(text)) || findNotes(question).length > 0;

/** Whether a question, and `text`, the same as the rules read it, is about an everyday goal. */
export const isEveryday = (question, text) =>
  EVERYDAY_GOAL.test(text) || (namesSubject(question, text) && !INCIDENT.test(text));
