import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type AxiosRequestConfig } from 'axios';

import { callServer, type Failure } from './http';
import { type AppDispatch } from './store';

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (
  request,
  { dispatch },
) => {
  try {
    return { data: (await (dispatch as AppDispatch)(callServer(request))).data };
  } catch (failure) {
    return { error: failure as Failure };
  }
};

/** Calls that need a connection. Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
