import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoStepScreen } from '@/components/scan/photo-step-screen';
import { ReviewScreen } from '@/components/scan/review-screen';
import { ScanHeader } from '@/components/scan/scan-header';
import { navigateBack } from '@/components/ui/header';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import { useScanDraft } from '@/hooks/scan/use-scan-draft';
import { isDraftEmpty } from '@/lib/scan/scan-draft';

export default function ScanScreen(): ReactElement {
  const scan = useScanDraft(useLocalSearchParams().step === 'timetable');
  const navigation = useNavigation();
  const { step } = scan.draft;
  const isEmpty = isDraftEmpty(scan.draft);

  function discardScan(): void {
    scan.discardDraft();
    navigateBack();
  }

  function finishScan(): void {
    scan.discardDraft();
    // The student may have left while the rows were being saved.
    if (navigation.isFocused()) router.dismissTo('/');
  }

  /** Leaving keeps the photos and the rows for the next visit. */
  function goBack(): void {
    if (step === 'review') scan.showStep('homework');
    else if (isEmpty) discardScan();
    else navigateBack();
  }

  useHardwareBack(goBack);

  const header = (
    <ScanHeader step={step} onBack={goBack} onDiscard={isEmpty ? undefined : discardScan} />
  );
  if (step === 'review') return <ReviewScreen scan={scan} header={header} onFinish={finishScan} />;
  return <PhotoStepScreen scan={scan} documentType={step} header={header} />;
}
