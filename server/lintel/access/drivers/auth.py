from collections.abc import Generator

import httpx

AuthFlow = Generator[httpx.Request, httpx.Response, None]


class BearerAuth(httpx.Auth):
    def __init__(self, token: str) -> None:
        self.token = token

    def auth_flow(self, request: httpx.Request) -> AuthFlow:
        request.headers["Authorization"] = f"Bearer {self.token}"
        yield request


class ChallengeAuth(httpx.Auth):
    """Responds to one Digest challenge, or one Basic challenge over HTTPS.

    Basic over HTTP would disclose the password to any host at the device's address.
    """

    def __init__(self, username: str, password: str) -> None:
        self.credentials = (username, password)

    def auth_flow(self, request: httpx.Request) -> AuthFlow:
        digest_flow = httpx.DigestAuth(*self.credentials).auth_flow(request)
        response = yield next(digest_flow)
        if response.status_code != httpx.codes.UNAUTHORIZED:
            return
        if offers_scheme(response, "digest"):
            yield build_digest_request(digest_flow, response)
        elif offers_scheme(response, "basic") and request.url.scheme == "https":
            yield from httpx.BasicAuth(*self.credentials).auth_flow(request)


def offers_scheme(response: httpx.Response, scheme: str) -> bool:
    challenges = response.headers.get_list("WWW-Authenticate")
    return any(challenge.lower().startswith(f"{scheme} ") for challenge in challenges)


def build_digest_request(digest_flow: AuthFlow, response: httpx.Response) -> httpx.Request:
    try:
        return digest_flow.send(response)
    except (KeyError, ValueError, NotImplementedError) as error:
        raise httpx.ProtocolError("Unsupported Digest challenge in WWW-Authenticate.") from error
