import av
import httpx

from lintel.cameras.failures import CameraFailure
from lintel.devices.addresses import AddressNotAllowedError

CAPTURE_ERRORS = (
    AddressNotAllowedError,
    av.FFmpegError,
    httpx.HTTPError,
    httpx.InvalidURL,
    OSError,
    UnicodeError,
)


def classify_error(error: Exception) -> CameraFailure:
    if isinstance(error, AddressNotAllowedError):
        return CameraFailure.ADDRESS_NOT_ALLOWED
    if is_unauthorized(error):
        return CameraFailure.CREDENTIALS_REJECTED
    if isinstance(error, OSError | httpx.NetworkError | av.ExitError):
        return CameraFailure.UNREACHABLE
    return CameraFailure.NO_VIDEO


def is_unauthorized(error: Exception) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.status_code == httpx.codes.UNAUTHORIZED
    return isinstance(error, av.HTTPUnauthorizedError)
