import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import '@/translation';

import { addJobs, emptyPlan, reorder } from '../planChanges';
import { stopTitle } from '../planText';
import { viewOf } from '../stops';
import { pickOf } from '../suggestion';
import { Workload } from '../workload';

export const CENTRAL = [{ from: 0, minutes: -360, name: 'CST' }];

/** A Monday, as the clocks read at the door. The fixtures' attempts are at 09:00. */
export const monday = (time: string) => Date.parse(`2027-01-04T${time}-06:00`);

export const kmNorth = (km: number) => ({ lat: 29 + km / 111.195, lon: -95 });

/** A job at `km` Elm St, which is that far north of `kmNorth(0)`. */
export const jobAt = (km: number, change = {}) =>
  aJob({
    addressLine: `${km} Elm St`,
    zoneOffsets: CENTRAL,
    ...kmNorth(km),
    ...change,
  });

export const workloadOf = (jobs, rules = []) =>
  new Workload({ jobs, rules, added: new Map(), attempts: [] });

/** A signed-in phone with these jobs, and the plan's steps as its screens take them. */
export async function planningPhone(jobs) {
  const phone = await signedInPhone({ jobs });
  const now = monday('08:00');
  const planner = {
    phone,
    office: fakeCoordinator(phone.backend.data),
    get workload() {
      const { jobs, outbox, caseload } = phone.userStore;
      return new Workload({
        jobs: jobs.view.get(),
        rules: caseload.get().rules.items,
        added: jobs.added.get(),
        attempts: outbox.snapshot().attempts,
      });
    },
    get view() {
      return viewOf(phone.userStore.plan.stored.get(), planner.workload);
    },
    titles: (part = 'ahead') => planner.view[part].map(stopTitle),
    change(update) {
      const { plan } = phone.userStore;
      const old = plan.stored.get() ?? emptyPlan(now);
      return plan.set(update(old, planner.workload));
    },
    add: (added) =>
      planner.change((plan, workload) =>
        addJobs(
          plan,
          workload,
          added.map(({ id }) => pickOf(workload, workload.find(id), now))
        )
      ),
    reorder: (position = kmNorth(0), order = 'shortest') =>
      planner.change((plan, workload) =>
        reorder(plan, workload, { order, position, now })
      ),
    async plan(chosen = jobs, position = kmNorth(0)) {
      await planner.add(chosen);
      await planner.reorder(position);
    },
    refresh: () => phone.session.synchronizer.refreshJobs().then(settle),
    sync: () => phone.session.synchronizer.run().then(settle),
    async restart() {
      await phone.relaunch();
      await phone.signIn();
    },
  };
  return planner;
}
