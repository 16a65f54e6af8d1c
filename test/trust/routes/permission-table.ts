/**
 * The status of each route's example call, on one hospital's records, when it is made by: nobody;
 * the professional whose records they are; another professional; an administrator of another
 * hospital; and the hospital's own administrator. It is written out, not taken from the endpoints'
 * own `access`, so that a wrong declaration there is caught.
 */

const OWN_DATA = [401, 200, 200, 200, 200];
const ANY_PROFESSIONAL = [401, 200, 200, 403, 403];
const THAT_PROFESSIONAL = [401, 200, 403, 403, 403];
const ANY_ADMIN = [401, 403, 403, 200, 200];
const THAT_ADMIN = [401, 403, 403, 403, 200];
const THAT_ADMIN_CREATES = [401, 403, 403, 403, 201];

export const PERMISSIONS = {
  "GET /": [302, 302, 302, 302, 302],
  "GET /app/{*screen}": [200, 200, 200, 200, 200],
  "GET /health": [200, 200, 200, 200, 200],
  "GET /openapi.json": [200, 200, 200, 200, 200],
  "GET /metrics": [401, 401, 401, 401, 401],

  "POST /auth/code": [202, 202, 202, 202, 202],
  // No token stands in for the right code.
  "POST /auth/signup": [401, 401, 401, 401, 401],
  "POST /auth/signin": [401, 401, 401, 401, 401],
  "POST /auth/signout": [401, 204, 204, 204, 204],
  "GET /me": OWN_DATA,
  "PATCH /me": OWN_DATA,
  "GET /hospitals": OWN_DATA,
  "GET /skills": OWN_DATA,
  "GET /notifications": OWN_DATA,
  "PATCH /notifications/read": [401, 204, 204, 204, 204],
  "PATCH /notifications/:id/read": THAT_PROFESSIONAL,

  "POST /me/claims/resend": ANY_PROFESSIONAL,
  "GET /shifts/open": ANY_PROFESSIONAL,
  "GET /requests": ANY_PROFESSIONAL,
  "GET /schedule": ANY_PROFESSIONAL,
  "GET /shifts/:id": THAT_PROFESSIONAL,
  "GET /shifts/:id/calendar.ics": THAT_PROFESSIONAL,
  "POST /shifts/:id/seen": [401, 204, 403, 403, 403],
  "POST /invites/seen": [401, 204, 204, 403, 403],
  "POST /requests": [401, 201, 409, 403, 403],
  // A batch answers 200, and refuses each item.
  "POST /requests/batch": ANY_PROFESSIONAL,
  "POST /requests/confirm": ANY_ADMIN,
  "DELETE /requests/:id": THAT_PROFESSIONAL,
  "POST /requests/:id/acknowledge": THAT_PROFESSIONAL,
  "POST /lists/:id/pass": THAT_PROFESSIONAL,

  "GET /lists": ANY_ADMIN,
  "POST /lists": THAT_ADMIN_CREATES,
  "GET /lists/:id": THAT_ADMIN,
  "PATCH /lists/:id": THAT_ADMIN,
  "POST /lists/:id/publish": THAT_ADMIN,
  "POST /lists/:id/cancel": THAT_ADMIN,
  "POST /lists/:id/shifts": THAT_ADMIN_CREATES,
  "GET /lists/:id/history": THAT_ADMIN,
  "GET /lists/:id/invites": THAT_ADMIN,
  "GET /lists/:id/waves": THAT_ADMIN,
  "PATCH /lists/:id/waves/:step_id": THAT_ADMIN,
  "DELETE /lists/:id/waves/:step_id": THAT_ADMIN,
  "POST /reach": THAT_ADMIN,
  "POST /rehearsals": THAT_ADMIN,

  "GET /postings": ANY_ADMIN,
  "POST /postings": THAT_ADMIN_CREATES,
  "GET /postings/:id": THAT_ADMIN,
  "PUT /postings/:id": THAT_ADMIN,
  "PATCH /postings/:id": THAT_ADMIN,
  "DELETE /postings/:id": [401, 403, 403, 403, 204],
  "GET /postings/:id/summary": THAT_ADMIN,
  "GET /postings/:id/export.csv": THAT_ADMIN,
  "POST /postings/:id/publish": THAT_ADMIN,
  "POST /postings/:id/cancel": THAT_ADMIN,
  "GET /urgent": ANY_ADMIN,
  "POST /urgent": THAT_ADMIN_CREATES,
  "POST /imports/preview": THAT_ADMIN,
  "POST /imports/cells": ANY_ADMIN,

  "PATCH /shifts/:id": THAT_ADMIN,
  "GET /shifts/:id/review": THAT_ADMIN,
  "POST /shifts/:id/cancel": THAT_ADMIN,
  "POST /shifts/:id/offer": THAT_ADMIN,
  "POST /shifts/:id/repost": THAT_ADMIN_CREATES,
  "POST /shifts/:id/assign": THAT_ADMIN,
  "POST /requests/:id/confirm": THAT_ADMIN,
  "POST /requests/:id/decline": THAT_ADMIN,
  "POST /requests/:id/release": THAT_ADMIN,
  "GET /queue": ANY_ADMIN,
  "GET /board": ANY_ADMIN,
  "GET /board/shifts": ANY_ADMIN,

  "GET /groups": ANY_ADMIN,
  "POST /groups": THAT_ADMIN_CREATES,
  "GET /groups/:id": THAT_ADMIN,
  "PATCH /groups/:id": THAT_ADMIN,
  "DELETE /groups/:id": THAT_ADMIN,
  "PUT /groups/:id/members/:user_id": THAT_ADMIN,
  "DELETE /groups/:id/members/:user_id": THAT_ADMIN,
  "PATCH /hospitals/:id": THAT_ADMIN,
  "GET /hospitals/:id/suggestions": THAT_ADMIN,
  "GET /professionals": ANY_ADMIN,
  "GET /verifications": ANY_ADMIN,
  "POST /verifications/:id/approve": THAT_ADMIN,
  "POST /verifications/:id/reject": THAT_ADMIN,
};
