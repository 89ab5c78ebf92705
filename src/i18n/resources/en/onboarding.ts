export const onboarding = {
  tagline: 'Your milk register, right to the paisa.\nWorks without internet.',
  chooseLanguage: 'Choose your language',
  progress: 'Step {{step}} of {{stepCount}}',
  skip: 'Skip',
  finish: 'Start',
  name: {
    title: 'What is your business called?',
    message: 'This name is printed on your bills.',
    placeholder: 'For example, Gokul Dairy',
  },
  prices: {
    title: 'Your milk price',
    message: 'You can change it later, or give any customer their own rate.',
    isBuying: 'I buy milk from farmers',
    chartHint: 'Add your farmers first. The app then asks for your chart.',
  },
};
