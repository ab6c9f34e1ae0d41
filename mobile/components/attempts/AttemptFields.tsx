import { Fragment, type RefObject } from 'react';

import { type ScrollView, View } from 'react-native';

import { AddressAdvice } from './AddressAdvice';
import { AddressPanel, OnlyAddressField } from './AddressPanel';
import { useAttemptState } from './AttemptContext';
import { CAUSE, CauseField } from './CauseField';
import { ExceptionField } from './ExceptionField';
import { GpsPanel } from './GpsPanel';
import { HazardField } from './HazardField';
import { JobStanding } from './JobStanding';
import { MoreDetails } from './MoreDetails';
import { OtherJobChoices } from './OtherJobChoices';
import { OtherJobNeeds } from './OtherJobNeeds';
import { OutcomeChoices } from './OutcomeChoices';
import { PhotoSection } from './PhotoSection';
import { PlaceAndTimeNotices } from './PlaceAndTimeNotices';
import { RuleFields } from './RuleFields';
import { SameVisitPanel } from './SameVisitPanel';
import { TimeField } from './TimeField';
import { useFormScrolling } from './useFormScrolling';

interface AttemptFieldsProps {
  scroll: RefObject<ScrollView | null>;
}

/** The body of the form. */
export function AttemptFields({ scroll }: AttemptFieldsProps) {
  const outcome = useAttemptState(({ draft }) => draft.outcome);
  const offersCause = useAttemptState(
    ({ draft, plan }) =>
      !!draft.nonServiceReason && plan.optionalFields.includes(CAUSE)
  );
  const body = useFormScrolling(scroll);
  return (
    <View
      ref={body}
      collapsable={false}
      className="gap-5"
    >
      <JobStanding />
      <SameVisitPanel />
      <AddressPanel />
      <OtherJobChoices />
      <GpsPanel />
      <AddressAdvice />
      <PlaceAndTimeNotices />
      <ExceptionField kind="noGps" />
      <OutcomeChoices />
      {offersCause && <CauseField />}
      <OtherJobNeeds />
      <PhotoSection />
      <ExceptionField kind="unsafePhoto" />
      <ExceptionField kind="noDoorAccess" />
      <Fragment key={outcome}>
        <RuleFields />
        <MoreDetails />
      </Fragment>
      <HazardField />
      <TimeField />
      <OnlyAddressField />
    </View>
  );
}
