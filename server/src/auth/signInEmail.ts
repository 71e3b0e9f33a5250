import type { LanguageCode } from '@chakara/domain/account/languages'
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@chakara/domain/account/signIn'

import type { Email } from './emailSender'

type EmailTemplate = (code: string, minutes: number) => { subject: string; instructions: string[] }

const EMAIL_TEMPLATES: Record<LanguageCode, EmailTemplate> = {
  en: (code, minutes) => ({
    subject: `Your Chakara sign-in code: ${code}`,
    instructions: [
      `It works once, for ${minutes} minutes.`,
      'Do not give it to anyone.',
      'If you did not ask for it, ignore this e-mail.'
    ]
  }),
  hi: (code, minutes) => ({
    subject: `आपका Chakara साइन-इन कोड: ${code}`,
    instructions: [
      `यह कोड ${minutes} मिनट तक, केवल एक बार काम करेगा।`,
      'इसे किसी को न बताएँ।',
      'अगर आपने कोड नहीं माँगा है, तो इस ई-मेल को अनदेखा करें।'
    ]
  }),
  gu: (code, minutes) => ({
    subject: `તમારો Chakara સાઇન-ઇન કોડ: ${code}`,
    instructions: [
      `આ કોડ ${minutes} મિનિટ સુધી, ફક્ત એક જ વાર ચાલશે.`,
      'તે કોઈને આપશો નહીં.',
      'જો તમે કોડ માગ્યો ન હોય, તો આ ઈ-મેલને અવગણો.'
    ]
  }),
  mr: (code, minutes) => ({
    subject: `तुमचा Chakara साइन-इन कोड: ${code}`,
    instructions: [
      `हा कोड ${minutes} मिनिटांपर्यंत, फक्त एकदाच चालेल.`,
      'तो कोणालाही सांगू नका.',
      'तुम्ही कोड मागितला नसेल, तर या ई-मेलकडे दुर्लक्ष करा.'
    ]
  }),
  kn: (code, minutes) => ({
    subject: `ನಿಮ್ಮ Chakara ಸೈನ್-ಇನ್ ಕೋಡ್: ${code}`,
    instructions: [
      `ಈ ಕೋಡ್ ಅನ್ನು ${minutes} ನಿಮಿಷಗಳ ಒಳಗೆ ಒಮ್ಮೆ ಮಾತ್ರ ಬಳಸಬಹುದು.`,
      'ಇದನ್ನು ಯಾರಿಗೂ ಕೊಡಬೇಡಿ.',
      'ನೀವು ಕೋಡ್ ಕೇಳಿಲ್ಲದಿದ್ದರೆ, ಈ ಇಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಿ.'
    ]
  }),
  ml: (code, minutes) => ({
    subject: `നിങ്ങളുടെ Chakara സൈൻ-ഇൻ കോഡ്: ${code}`,
    instructions: [
      `ഈ കോഡ് ${minutes} മിനിറ്റിനുള്ളിൽ ഒരു തവണ മാത്രമേ ഉപയോഗിക്കാനാകൂ.`,
      'ഇത് ആർക്കും നൽകരുത്.',
      'നിങ്ങൾ കോഡ് ആവശ്യപ്പെട്ടിട്ടില്ലെങ്കിൽ ഈ ഇമെയിൽ അവഗണിക്കുക.'
    ]
  }),
  ta: (code, minutes) => ({
    subject: `உங்கள் Chakara உள்நுழைவுக் குறியீடு: ${code}`,
    instructions: [
      `இந்தக் குறியீட்டை ${minutes} நிமிடங்களுக்குள் ஒரு முறை மட்டுமே பயன்படுத்தலாம்.`,
      'இதை யாரிடமும் சொல்லாதீர்கள்.',
      'நீங்கள் குறியீட்டைக் கேட்கவில்லை என்றால், இந்த மின்னஞ்சலைப் புறக்கணிக்கவும்.'
    ]
  }),
  te: (code, minutes) => ({
    subject: `మీ Chakara సైన్-ఇన్ కోడ్: ${code}`,
    instructions: [
      `ఈ కోడ్ ${minutes} నిమిషాల లోపు ఒక్కసారి మాత్రమే పనిచేస్తుంది.`,
      'దీన్ని ఎవరికీ చెప్పవద్దు.',
      'మీరు కోడ్ అడగకపోతే, ఈ ఇమెయిల్ పట్టించుకోవద్దు.'
    ]
  }),
  or: (code, minutes) => ({
    subject: `ଆପଣଙ୍କ Chakara ସାଇନ୍-ଇନ୍ କୋଡ୍: ${code}`,
    instructions: [
      `ଏହି କୋଡ୍ ${minutes} ମିନିଟ୍ ଭିତରେ କେବଳ ଥରେ କାମ କରିବ।`,
      'ଏହାକୁ କାହାକୁ ଦିଅନ୍ତୁ ନାହିଁ।',
      'ଯଦି ଆପଣ କୋଡ୍ ମାଗି ନାହାନ୍ତି, ତେବେ ଏହି ଇମେଲକୁ ଅଣଦେଖା କରନ୍ତୁ।'
    ]
  }),
  bn: (code, minutes) => ({
    subject: `আপনার Chakara সাইন-ইন কোড: ${code}`,
    instructions: [
      `এই কোড ${minutes} মিনিটের মধ্যে শুধু একবার কাজ করবে।`,
      'এটি কাউকে দেবেন না।',
      'আপনি কোড না চেয়ে থাকলে এই ই-মেল উপেক্ষা করুন।'
    ]
  })
}

export function buildSignInEmail(to: string, code: string, language: LanguageCode): Email {
  const { subject, instructions } = EMAIL_TEMPLATES[language](code, SIGN_IN_CODE_LIFETIME_MINUTES)

  return { to, subject, text: `${subject}\n\n${instructions.join('\n')}\n` }
}
