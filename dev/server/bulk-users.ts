import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { DevServer } from './dev-server';

// These write rows directly, because signing up hashes a password. The users have no records and never sign in.

export interface BulkClient {
  /** Defaults to a random id. */
  id?: string;
  name: string;
  coachId: string;
  daysSinceLastOpen: number;
  /** The streak on the day of the last open. */
  streak: number;
}

export interface BulkAmbassador {
  id: string;
  name: string;
  uplineId: string | null;
  daysSinceJoining: number;
}

export async function insertClients({ fastify }: DevServer, clients: BulkClient[]): Promise<void> {
  const rows = clients.map((client) => ({ id: randomUUID(), ...client }));
  const statement = sql`
    with clients as (
      select *, now() - make_interval(days => "daysSinceLastOpen") as opened_at, 'America/Mexico_City' as time_zone
      from json_to_recordset(${JSON.stringify(rows)})
        as client (id uuid, name text, "coachId" uuid, "daysSinceLastOpen" integer, streak integer)
    ), new_users as (
      insert into users (id, email, password_hash, name, role, created_at)
      select id, id || '@example.com', '', name, 'client', opened_at from clients
    ), new_links as (
      insert into coach_links (client_id, ambassador_id, created_at) select id, "coachId", opened_at from clients
    )
    insert into user_status (user_id, streak, last_complete_date, last_open_at, time_zone)
    select id, streak, opened_at at time zone time_zone, opened_at, time_zone from clients
  `;
  await fastify.context.runAsSystem('insert-clients', (tx) => statement.execute(tx));
}

export async function insertAmbassadors(
  { fastify }: DevServer,
  ambassadors: BulkAmbassador[],
): Promise<void> {
  const statement = sql`
    insert into users (id, email, password_hash, name, role, upline_id, created_at, ambassador_since)
    select id, id || '@example.com', '', name, 'ambassador', "uplineId", joined_at, joined_at
    from json_to_recordset(${JSON.stringify(ambassadors)})
        as ambassador (id uuid, name text, "uplineId" uuid, "daysSinceJoining" integer),
      lateral (select now() - make_interval(days => "daysSinceJoining") as joined_at) as dates
  `;
  await fastify.context.runAsSystem('insert-ambassadors', (tx) => statement.execute(tx));
}
