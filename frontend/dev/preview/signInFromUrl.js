import axios from 'axios';
import {clearCache} from '../../src/services/cache/localCache';
import {saveSession} from '../../src/services/cache/sessionStorage';
import {token as demoToken} from '../demoSession.json';

/** Stores the session that `/?demo` or `/?token=TOKEN` names, replacing the current one. */
const signInFromUrl = async apiBaseUrl => {
  const query = new URLSearchParams(window.location.search);
  const token = query.has('demo') ? demoToken : query.get('token');
  if (!token) {
    return;
  }
  const {data: profile} = await axios.get(`${apiBaseUrl}/me`, {
    headers: {Authorization: `Bearer ${token}`},
  });
  await clearCache();
  await saveSession({token, profile});
  // Without the query, a reload is an ordinary restart, which also works offline.
  window.history.replaceState(null, '', '/');
};

export default signInFromUrl;
