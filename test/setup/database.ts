import { loadSqlJs } from '../fakes/database';

beforeAll(loadSqlJs);
