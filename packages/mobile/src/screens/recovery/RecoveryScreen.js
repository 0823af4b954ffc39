import { RecoveryForm } from './RecoveryForm';
import { RecoveryProgress } from './RecoveryProgress';
import { useRecoveryStore } from '../../stores/recoveryStore';

/** "I lost my phone": the form, or the request that this phone has already made. */
export function RecoveryScreen({ route }) {
  const recovery = useRecoveryStore((state) => state.recovery);
  return recovery ? <RecoveryProgress recovery={recovery} /> : <RecoveryForm initialTaxId={route.params?.taxId} />;
}
