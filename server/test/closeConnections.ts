import { deleteApp as deleteAdminApp, getApps as getAdminApps } from "firebase-admin/app";
import { deleteApp, getApps } from "firebase/app";

afterAll(() => Promise.all([...getApps().map(deleteApp), ...getAdminApps().map(deleteAdminApp)]));
