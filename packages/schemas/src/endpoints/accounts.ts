/** Routes for everyone: signing in, the profile, the catalogue and the inbox. */

import { hospital, skill } from "../catalogue";
import { notification } from "../notifications";
import { claimSelection, codeRequest, credentials, me, profileChanges, session } from "../people";
import { collection, count, pageQuery } from "../primitives";
import type { EndpointTable } from "./endpoint";

export const authEndpoints = {
  requestCode: {
    method: "post",
    path: "/auth/code",
    access: "public",
    summary: "Email a sign-in code",
    body: codeRequest,
    status: 202,
  },
  signUp: {
    method: "post",
    path: "/auth/signup",
    access: "public",
    summary: "Create a professional's account, or sign in to an existing one",
    body: credentials,
    reply: session,
  },
  signIn: {
    method: "post",
    path: "/auth/signin",
    access: "public",
    summary: "Sign in with an emailed code",
    body: credentials,
    reply: session,
  },
  signOut: {
    method: "post",
    path: "/auth/signout",
    access: "signed_in",
    summary: "End this token and clear the push token",
    status: 204,
  },
} as const satisfies EndpointTable;

export const profileEndpoints = {
  getMe: {
    method: "get",
    path: "/me",
    access: "signed_in",
    summary: "Your account and claims",
    reply: me,
  },
  editMe: {
    method: "patch",
    path: "/me",
    access: "signed_in",
    summary: "Change your details, switches or claims",
    body: profileChanges,
    reply: me,
  },
  resendClaims: {
    method: "post",
    path: "/me/claims/resend",
    access: "professional",
    summary: "Send rejected claims for verification again",
    body: claimSelection,
    reply: me,
  },
} as const satisfies EndpointTable;

export const catalogueEndpoints = {
  listHospitals: {
    method: "get",
    path: "/hospitals",
    access: "signed_in",
    summary: "Every hospital, by name",
    query: pageQuery,
    reply: collection(hospital),
  },
  listSkills: {
    method: "get",
    path: "/skills",
    access: "signed_in",
    summary: "Every skill, by name",
    query: pageQuery,
    reply: collection(skill),
  },
} as const satisfies EndpointTable;

export const inboxEndpoints = {
  listNotifications: {
    method: "get",
    path: "/notifications",
    access: "signed_in",
    summary: "Your inbox, newest first",
    query: pageQuery,
    reply: collection(notification).extend({ unread: count }),
  },
  readAllNotifications: {
    method: "patch",
    path: "/notifications/read",
    access: "signed_in",
    summary: "Mark your whole inbox as read",
    status: 204,
  },
  readNotification: {
    method: "patch",
    path: "/notifications/:id/read",
    access: "signed_in",
    summary: "Mark one notification as read",
    reply: notification,
  },
} as const satisfies EndpointTable;
