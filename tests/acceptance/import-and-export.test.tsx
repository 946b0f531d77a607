import { File as NodeFile } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDeviceServices } from '@/dev/fakes';
import { approveTimesheet, submitWorkedShift } from '../support/payroll-setup';
import { createProvider } from '../support/provider';
import { launchApp, openRoute, pickValue, press, server } from '../support/render-app';

const LAST_TUESDAY = { start: '2027-01-05T09:00+11:00', end: '2027-01-05T13:00+11:00' };

async function openAsCoordinator(
  href: string,
  provider?: Awaited<ReturnType<typeof createProvider>>,
) {
  const { coordinator } = provider ?? (await createProvider(server));
  const phone = await launchApp(coordinator);
  await openRoute(href);
  return phone;
}

async function chooseFile(phone: FakeDeviceServices, content: string) {
  phone.documents.fileToPick = new NodeFile([content], 'people.csv') as unknown as File;
  await press('Choose a file');
}

async function readSharedFile({ documents }: FakeDeviceServices) {
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  const { name, content } = documents.sharedFiles[0]!;
  return { name, text: Buffer.from(content).toString() };
}

async function createProviderWithApprovedShift() {
  const provider = await createProvider(server);
  const shift = await provider.createShift(LAST_TUESDAY);
  const timesheet = await submitWorkedShift(provider.worker, shift, { breakMin: 30, km: 12.4 });
  await approveTimesheet(provider.coordinator, timesheet);
  return provider;
}

async function createProviderWithLateTimesheet() {
  const provider = await createProvider(server);
  const timesheet = await submitWorkedShift(
    provider.worker,
    await provider.createShift(LAST_TUESDAY),
  );
  await provider.coordinator.api.get('/exports/payroll?from=2026-12-28&to=2027-01-10');
  await approveTimesheet(provider.coordinator, timesheet);
  return provider;
}

describe('import', () => {
  it('previews new and existing clients separately', async () => {
    const phone = await openAsCoordinator('/manage/import/clients');

    await chooseFile(
      phone,
      'Name,DOB,Address\nJack W.,4/3/1998,1 Hill St\nSam O.,5/6/1990,2 Hill St',
    );

    expect(await screen.findByRole('tab', { name: 'To add 1' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Already there 1' })).toBeOnTheScreen();
  });

  it('names a problem by row and column, and offers no import', async () => {
    const phone = await openAsCoordinator('/manage/import/clients');

    await chooseFile(
      phone,
      'Name,DOB,Address\nSam O.,5/6/1990,2 Hill St\nAna P.,31/2/1990,3 Hill St',
    );

    expect(await screen.findByText('Row 3, DOB')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import / })).toBeNull();
  });

  it('says that a file which was imported before adds nobody', async () => {
    const phone = await openAsCoordinator('/manage/import/clients');

    await chooseFile(phone, 'Name,DOB,Address\nJack W.,4/3/1998,1 Hill St');

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Already there 1' })).toBeSelected();
  });

  it('refuses a file over 5 MB', async () => {
    const phone = await openAsCoordinator('/manage/import/clients');

    await chooseFile(phone, 'x'.repeat(5 * 1024 * 1024 + 1));

    expect(await screen.findByText(/That file is over 5 MB/)).toBeOnTheScreen();
  });

  it.each([
    { isInvited: false, expectedEmailCount: 0 },
    { isInvited: true, expectedEmailCount: 1 },
  ])(
    'sends $expectedEmailCount invitations when the switch is $isInvited',
    async ({ isInvited, expectedEmailCount }) => {
      const email = `invited-${isInvited}@example.org`;
      const phone = await openAsCoordinator('/manage/import/users');
      await chooseFile(phone, `Name,Email\nLeila Haddad,${email}`);
      if (isInvited) await press('Email an invitation', 'switch');

      await press('Import 1 person');
      await screen.findByText('1 person added');
      await server.anonymous.post('/dev/jobs');

      expect(await server.anonymous.get(`/dev/emails?to=${email}`)).toHaveLength(
        expectedEmailCount,
      );
    },
  );

  it('shares the worker template', async () => {
    const phone = await openAsCoordinator('/records');

    await press(/^Worker template/);

    expect((await readSharedFile(phone)).text).toContain('Name,Email,Role,Phone,Payroll ID');
  });
});

describe('payroll', () => {
  it("shows each worker's hours and kilometres for the last fortnight", async () => {
    await openAsCoordinator('/payroll', await createProviderWithApprovedShift());

    expect(
      await screen.findByRole('button', { name: 'Mia Tran, 1 timesheet · 3.5 h · 12.4 km' }),
    ).toBeOnTheScreen();
  });

  it('names the worker whose timesheet is missing', async () => {
    const provider = await createProvider(server);
    await provider.createShift(LAST_TUESDAY);

    await openAsCoordinator('/payroll', provider);

    expect(await screen.findByText('Waiting for Mia Tran')).toBeOnTheScreen();
  });

  it('reminds a worker whose timesheet is missing', async () => {
    const provider = await createProvider(server);
    await provider.createShift(LAST_TUESDAY);
    await openAsCoordinator('/payroll', provider);

    await press('Remind 1 worker');

    await waitFor(async () =>
      expect((await provider.worker.api.get('/alerts')).items[0].title).toBe(
        'You have 1 timesheet to submit',
      ),
    );
  });

  it('lists an export under Earlier exports', async () => {
    await openAsCoordinator('/payroll', await createProviderWithApprovedShift());
    await press('Export payroll');
    await press('Export and share');
    await screen.findByText('Exported');

    await press('Earlier exports', 'tab');

    expect(await screen.findByText(/12\.4 km\sGrace Nguyen · Today/)).toBeOnTheScreen();
  });

  it('explains a timesheet that was approved after its period was exported', async () => {
    const provider = await createProviderWithLateTimesheet();
    await openAsCoordinator('/payroll', provider);

    await press('Next period');
    await press(/^1 late or changed timesheet/);

    expect(await screen.findByText(/Approved after their period was exported/)).toBeOnTheScreen();
  });

  it('marks a period as partly exported while a late timesheet is unexported', async () => {
    const provider = await createProviderWithLateTimesheet();

    await openAsCoordinator('/payroll', provider);

    expect(await screen.findByText('Partly exported')).toBeOnTheScreen();
  });

  it('shows no period until the last export is known', async () => {
    const phone = await launchApp((await createProvider(server)).coordinator);
    phone.network.setInterceptor((request, send) =>
      request.url === '/payroll/exports' ? new Promise(() => {}) : send(),
    );

    await openRoute('/payroll');
    await screen.findByRole('heading', { name: 'Payroll' });

    expect(screen.queryByRole('button', { name: /^Change dates/ })).toBeNull();
  });

  it('shows a field error for a period that ends before it starts', async () => {
    await openAsCoordinator('/payroll');
    await press(/^Change dates/);

    await pickValue('To', '2026-12-01');
    await press('Show these dates');

    expect(await screen.findByText("The last date can't be before the first.")).toBeOnTheScreen();
  });
});

describe('audit exports', () => {
  it('shares the incident register for the past 12 months', async () => {
    const phone = await openAsCoordinator('/records');

    await press(/^Incident register/);
    await press('Export register');

    expect((await readSharedFile(phone)).name).toBe(
      'incident-register-2026-01-12-to-2027-01-11.csv',
    );
  });

  it("shares a client's record as a PDF", async () => {
    const phone = await openAsCoordinator('/records');
    await press(/^A client's record/);
    await press(/^Jack W\./);

    await press('Export PDF');

    expect((await readSharedFile(phone)).text).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  });

  it("offers a former client's record", async () => {
    const provider = await createProvider(server);
    await provider.coordinator.api.patch(`/clients/${provider.client.id}`, { active: false });
    await openAsCoordinator('/records', provider);

    await press(/^A client's record/);
    await press('Jack W., Inactive');

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  it("shares a client's supports as a CSV", async () => {
    const provider = await createProviderWithApprovedShift();
    const phone = await openAsCoordinator(`/manage/clients/${provider.client.id}/record`, provider);

    await press('Supports delivered', 'radio');
    await press('Export CSV');

    expect((await readSharedFile(phone)).text).toContain('Mia Tran');
  });

  it("shows the API's message when a download is refused", async () => {
    const phone = await openAsCoordinator('/records');
    phone.network.setInterceptor((request, send) => {
      request.params = { from: '2027-01-02', to: '2027-01-01' };
      return send();
    });

    await press(/^Incident register/);
    await press('Export register');

    expect(await screen.findByText("The last date can't be before the first.")).toBeOnTheScreen();
  });

  it('shares nothing when the connection drops during a download', async () => {
    const phone = await openAsCoordinator('/records');
    phone.network.setInterceptor(async (_request, send) => {
      await send();
      throw new Error('The response stream was aborted');
    });

    await press(/^Incident register/);
    await press('Export register');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(phone.documents.sharedFiles).toEqual([]);
  });
});
