import { randomUUID } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { getResponseData } from '../../src/api/get-response-data';
import { createDirectClient, PASSWORD, setUpChain } from '../support/chain-setup';
import type { ContractServer } from './contract-fixture';

export function defineAuthContract(getServer: () => ContractServer): void {
  it('gives a new chain one store, a fallback section and the system section', async () => {
    const { firstPage } = await setUpChain(getServer());

    expect(firstPage).toMatchObject({
      currentUser: { role: 'admin', storeId: null },
      chain: { name: 'North Mart', plan: 'free', subscriptionStatus: 'none' },
      stores: [{ name: 'Store 1', removalLeadDays: 0 }],
    });
    expect(firstPage.sections.filter((row) => row.isFallback)).toMatchObject([{ name: 'Other' }]);
    expect(firstPage.sections.filter((row) => row.isSystem)).toMatchObject([{ name: 'Discount' }]);
  });

  it('answers a repeated sign-up with the same owner', async () => {
    const { publicApi, signUp, session } = await setUpChain(getServer());

    const repeat = await getResponseData(publicApi.POST('/chains', { body: signUp }));

    expect(repeat.user).toEqual(session.user);
  });

  it('refuses a second chain for the same email', async () => {
    const { publicApi, signUp } = await setUpChain(getServer());

    const result = publicApi.POST('/chains', { body: { ...signUp, clientOpId: randomUUID() } });

    await expect(result).rejects.toMatchObject({ status: 409, code: 'email_in_use' });
  });

  it('accepts an email in any letter case and with spaces around it', async () => {
    const { publicApi, signUp, session } = await setUpChain(getServer());
    const body = { email: ` ${signUp.email.toUpperCase()} `, password: PASSWORD };

    const { user } = await getResponseData(publicApi.POST('/auth/login', { body }));

    expect(user).toEqual(session.user);
  });

  it('refuses a wrong password', async () => {
    const { publicApi, signUp } = await setUpChain(getServer());

    const result = publicApi.POST('/auth/login', {
      body: { email: signUp.email, password: 'wrong' },
    });

    await expect(result).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses an invalid access token', async () => {
    const result = createDirectClient(getServer(), 'invalid').GET('/sync');

    await expect(result).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('accepts a repeated refresh', async () => {
    const { publicApi, session } = await setUpChain(getServer());
    const body = { refreshToken: session.refreshToken };
    await publicApi.POST('/auth/refresh', { body });

    const repeat = await getResponseData(publicApi.POST('/auth/refresh', { body }));

    expect(repeat.user).toEqual(session.user);
  });

  it('refuses a refresh after logout', async () => {
    const { publicApi, session } = await setUpChain(getServer());
    const body = { refreshToken: session.refreshToken };
    await publicApi.POST('/auth/logout', { body });

    const result = publicApi.POST('/auth/refresh', { body });

    await expect(result).rejects.toMatchObject({ status: 401, code: 'invalid_refresh_token' });
  });

  it('refuses a password change with a wrong current password', async () => {
    const { api } = await setUpChain(getServer());

    const result = api.POST('/auth/password', {
      body: { currentPassword: 'wrong', newPassword: PASSWORD },
    });

    await expect(result).rejects.toMatchObject({ status: 403, code: 'wrong_current_password' });
  });
}
