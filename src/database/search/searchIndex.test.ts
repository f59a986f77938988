import { createNodeSqlite } from '../../../test/support/nodeSqlite';
import { Database } from '../database';
import { deleteSearchTokens } from './searchIndex';

describe('deleteSearchTokens', () => {
  it("finds a record's tokens by its id", async () => {
    const connection = await createNodeSqlite().openDatabase('test.db');
    const database = new Database(connection);
    await database.migrate();
    const querySpy = jest.spyOn(connection, 'query');

    await database.write((executor) => deleteSearchTokens(executor, 'customers', ['id']));

    const [[sql, parameters]] = querySpy.mock.calls;
    const plan = await connection.query(`explain query plan ${sql}`, parameters);
    expect(plan.join()).toContain('search_tokens_by_record');
  });
});
