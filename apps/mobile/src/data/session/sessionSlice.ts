import { type Company, type Session, type User } from '@baton/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account extends Session {
  companies: Company[];
  companyId: string | null;
  /** Lost memberships that the person has not acknowledged yet. */
  formerCompanies?: Pick<Company, 'id' | 'name'>[];
}

interface SessionState {
  isRestored: boolean;
  current: Account | null;
}

const initialState: SessionState = { isRestored: false, current: null };

function setCompanies(account: Account, companies: Company[]): void {
  const former = [...(account.formerCompanies ?? []), ...account.companies].filter(
    (known) => !companies.some(({ id }) => id === known.id),
  );
  if (former.length > 0 || account.formerCompanies?.length) {
    account.formerCompanies = former.map(({ id, name }) => ({ id, name }));
  }
  account.companies = companies;
  if (!companies.some(({ id }) => id === account.companyId)) {
    account.companyId = companies[0]?.id ?? null;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Account>) => ({
      isRestored: true,
      current: payload,
    }),
    sessionEnded: () => ({ isRestored: true, current: null }),
    userReceived({ current }, { payload }: PayloadAction<User>) {
      if (current?.user.id === payload.id) current.user = payload;
    },
    companiesReceived({ current }, { payload }: PayloadAction<Company[]>) {
      if (current) setCompanies(current, payload);
    },
    enterCompany({ current }, { payload }: PayloadAction<Company>) {
      if (!current) return;
      if (!current.companies.some(({ id }) => id === payload.id)) {
        setCompanies(current, [...current.companies, payload]);
      }
      current.companyId = payload.id;
    },
    companyLeft({ current }, { payload }: PayloadAction<string>) {
      if (!current) return;
      setCompanies(
        current,
        current.companies.filter(({ id }) => id !== payload),
      );
    },
    formerCompanyForgotten({ current }, { payload }: PayloadAction<string>) {
      if (!current) return;
      current.formerCompanies = current.formerCompanies?.filter(({ id }) => id !== payload);
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  companiesReceived,
  enterCompany,
  companyLeft,
  formerCompanyForgotten,
} = sessionSlice.actions;
