/** The version of the terms and the privacy policy that a new user agrees to. */
export const POLICY_VERSION = '2027-01-10';
