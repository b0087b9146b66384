import type {ReactNode} from 'react';
import {useReader} from '../../../context/Reader';
import {termsForm} from '../../../hooks/store/storeForms';
import {useStoreSection} from '../../../hooks/store/useStoreSection';
import {useOwnStore} from '../../../hooks/useOwnStore';
import {TermsFields} from './fields/TermsFields';
import {SectionScreen} from './SectionScreen';

export function StoreTerms(): ReactNode {
  const {format, decimalMark} = useReader();
  const store = useOwnStore();
  const section = useStoreSection({
    name: 'terms',
    schema: termsForm(decimalMark),
    typedFrom: ({currency, defaultCreditLimit, defaultDueDay, listed}) => ({
      currency,
      defaultCreditLimit: format.amount(defaultCreditLimit),
      defaultDueDay: format.number(defaultDueDay),
      listed,
    }),
    changeFrom: terms => terms,
  });
  return (
    <SectionScreen section={section}>
      <TermsFields form={section.form} saved={store} />
    </SectionScreen>
  );
}
