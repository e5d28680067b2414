import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useSetupForms } from './_hooks/useSetupForms';
import { SetupScreen } from './setup';
import { WelcomeScreen } from './welcome';

/** Sits outside the navigator, so that a link which opened the app waits until it is done. */
export function OnboardingLayout() {
  const [step, setStep] = useState(0);
  const forms = useSetupForms(setStep);

  useEffect(() => {
    if (step === 0 || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  if (step === 0) return <WelcomeScreen onStart={() => setStep(1)} />;
  return <SetupScreen key={step} step={step} forms={forms} onBack={() => setStep(step - 1)} />;
}
