import { API_PREFIX, IDEMPOTENCY_HEADER, LIMITS } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { parseSettings } from '../src/server';
import {
  ApiClient,
  buildPdf,
  buildUpload,
  createAdmin,
  createPortal,
  createProject,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const project = await createProject(server);

describe('idempotency', () => {
  const portalInput = { name: 'Depot', typeLabel: 'custom', modules: ['tasks'], color: '#112233' };

  function postPortal(client: ApiClient, key: string, input = portalInput) {
    return client.request('POST', '/portals', input, { [IDEMPOTENCY_HEADER]: key });
  }

  it('applies simultaneous repeats once', async () => {
    const admin = await createAdmin(server);
    const key = randomUUID();
    const responses = await Promise.all(Array.from({ length: 6 }, () => postPortal(admin, key)));
    const portals = await admin.listAll('/portals');
    expect(portals).toHaveLength(1);
    expect(responses.map(({ body }) => body)).toEqual(Array(6).fill(portals[0]));
  });

  it('replays the response days later', async () => {
    const admin = await createAdmin(server);
    const key = randomUUID();
    const { body } = await postPortal(admin, key);
    server.clock.advanceTime({ days: 40 });
    await server.runPeriodicJobs();
    expect(await postPortal(admin, key)).toMatchObject({ status: 201, body });
  });

  it('refuses a key that is reused with other content', async () => {
    const admin = await createAdmin(server);
    const key = randomUUID();
    await postPortal(admin, key);
    expect((await postPortal(admin, key, { ...portalInput, name: 'Other' })).status).toBe(409);
  });

  it("does not replay another person's response", async () => {
    const [first, second] = await Promise.all([createAdmin(server), createAdmin(server)]);
    const key = randomUUID();
    await postPortal(first, key);
    expect((await postPortal(second, key)).body.orgId).toBe(second.orgId);
  });
});

describe('audit log', () => {
  it('records the actor and the values before and after', async () => {
    const { admin } = project;
    const { id } = await createPortal(admin, { name: 'Old' });
    await admin.patch(`/portals/${id}`, { name: 'New' });
    const entries = await server.runQuery(
      'SELECT * FROM audit_entries WHERE resource_id = $1 ORDER BY id',
      [id],
    );
    expect(entries).toMatchObject([
      { action: 'create', actor_id: admin.id, before: null, after: { name: 'Old' } },
      { action: 'update', actor_id: admin.id, before: { name: 'Old' }, after: { name: 'New' } },
    ]);
  });

  it.each([
    "UPDATE audit_entries SET label = ''",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ])('rejects %s', async (statement) => {
    await expect(server.runQuery(statement)).rejects.toThrow('append-only');
  });
});

describe('attachments', async () => {
  const { member, manager } = project;
  const content = await buildPdf('Lift plan');

  function uploadAttachment() {
    return member.post('/files', buildUpload({ name: 'plan.pdf', content }));
  }

  async function countStoredFiles() {
    return (await server.listFilePaths()).length;
  }

  it('are readable only by their uploader until attached', async () => {
    const { fileKey } = await uploadAttachment();
    expect(await member.get(`/files/${fileKey}`)).toEqual(content);
    expect((await manager.request('GET', `/files/${fileKey}`)).status).toBe(404);
  });

  it('are served by byte range', async () => {
    const { fileKey } = await uploadAttachment();
    const response = await member.request('GET', `/files/${fileKey}`, undefined, {
      range: 'bytes=1-3',
    });
    expect([response.status, response.body.toString()]).toEqual([206, 'PDF']);
  });

  it('accept a CSV whose first bytes are a bitmap signature', async () => {
    const upload = buildUpload({ name: 'health.csv', content: 'BMI,Name\n22,Rigger\n' });
    expect(await member.post('/files', upload)).toMatchObject({ mimeType: 'text/csv' });
  });

  it('are stored once when an upload is repeated', async () => {
    const initialCount = await countStoredFiles();
    const headers = { [IDEMPOTENCY_HEADER]: randomUUID() };
    for (let attempt = 0; attempt < 2; attempt++) {
      await member.request('POST', '/files', buildUpload({ name: 'plan.pdf', content }), headers);
    }
    expect(await countStoredFiles()).toBe(initialCount + 1);
  });

  it('are purged when nothing has attached them for 90 days', async () => {
    await uploadAttachment();
    server.clock.advanceTime({ days: 91 });
    await server.runPeriodicJobs();
    expect(await countStoredFiles()).toBe(0);
  });
});

describe('invalid requests', () => {
  const { admin } = project;

  it.each([
    ['an unknown route', '/unknown', 404],
    ['a malformed id', '/portals/42', 404],
    ['a page over the limit', `/portals?limit=${LIMITS.pageRows + 1}`, 400],
    ['a malformed cursor', '/portals?cursor=abc', 400],
    ['a cursor with invalid values', `/portals?cursor=${btoa('["a","b"]')}`, 400],
  ])('get an error body for %s', async (_, route, statusCode) => {
    const { body } = await admin.request('GET', route);
    expect(body).toMatchObject({
      statusCode,
      code: expect.any(String),
      message: expect.any(String),
    });
  });

  it('get 413 for a JSON body over the limit', async () => {
    const { body } = await admin.request('POST', '/portals', {
      name: 'x'.repeat(LIMITS.jsonBytes),
    });
    expect(body).toMatchObject({ statusCode: 413, message: expect.stringContaining('1 MB') });
  });

  it('get 400 for malformed JSON', async () => {
    const response = await fetch(`${server.url}${API_PREFIX}/auth/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"email":',
    });
    expect(await response.json()).toMatchObject({ statusCode: 400, code: 'invalid_input' });
  });
});

describe('operations', () => {
  it.each(['live', 'ready'])('answers /health/%s', async (name) => {
    const response = await fetch(`${server.url}/health/${name}`);
    expect(await response.json()).toMatchObject({ status: 'ok' });
  });

  it('serves OpenAPI generated from the contracts', async () => {
    const document = await new ApiClient(server.url).get('/openapi.json');
    expect(document.components.schemas.CreatePortalDto.required).toEqual([
      'name',
      'typeLabel',
      'modules',
      'color',
    ]);
  });

  it('names a missing setting', () => {
    expect(() => parseSettings({ ...server.environment, APP_SECRET: '' })).toThrow(
      'APP_SECRET is missing',
    );
  });

  it('names the S3 settings that are missing once one is set', () => {
    expect(() => parseSettings({ ...server.environment, S3_BUCKET: 'files' })).toThrow(
      'S3_ENDPOINT is missing',
    );
  });

  it('names an invalid setting without printing its value', () => {
    expect(() => parseSettings({ ...server.environment, SMTP_URL: 'user:password' })).toThrow(
      /^Setting SMTP_URL is invalid: expected an smtp:\/\/ or smtps:\/\/ URL$/,
    );
  });
});
