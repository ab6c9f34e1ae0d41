import { type Kysely, type Migration, sql } from 'kysely';

/** A service now outdates a declaration of non-service, so it may be awaited again. */
export const recheckDeclarations: Migration = {
  async up(db: Kysely<unknown>) {
    await sql`update "jobs" set "proofCheck" = 'due'
      where "status" in ('served', 'cancelled')
        and "id" in (select "jobId" from "proofs" where "kind" = 'diligence')`.execute(
      db
    );
  },
};
