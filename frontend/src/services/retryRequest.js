const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));

/**
 * Sends an idempotent request, and repeats it after each delay in `delaysMs`
 * for as long as the connection fails.
 */
const retryRequest = async (sendRequest, delaysMs) => {
  try {
    return await sendRequest();
  } catch (error) {
    if (!error.isConnectionFailure || delaysMs.length === 0) {
      throw error;
    }
    await waitForDelay(delaysMs[0]);
    return retryRequest(sendRequest, delaysMs.slice(1));
  }
};

export default retryRequest;
