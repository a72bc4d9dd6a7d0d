import type { z } from 'zod';

/** The contract of one HTTP endpoint, shared by the server's route and the app's client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** If true, the endpoint needs no access token. */
  isPublic?: boolean;
  maxBodyBytes?: number;
  /** Values for the `:name` segments of `path`. */
  params?: z.ZodType;
  /** The query string of a GET request, or the JSON body of any other. */
  input?: z.ZodType;
  /** The server sends only the fields that this schema lists. */
  output: z.ZodType;
  /** HTTP status by error code, for the errors that are specific to this endpoint. */
  errors: Record<string, number>;
}

export type EndpointParams<Contract extends Endpoint> = z.output<Contract['params']>;
export type EndpointInput<Contract extends Endpoint> = z.output<Contract['input']>;
export type EndpointOutput<Contract extends Endpoint> = z.output<Contract['output']>;

/** Identity function that checks a contract and keeps its exact type. */
export function defineEndpoint<const Contract extends Endpoint>(contract: Contract): Contract {
  return contract;
}
