"""baresip as a SIP video intercom."""

import json
import socket
import subprocess
from contextlib import contextmanager

from dev.processes import STARTUP_TIMEOUT_SECONDS, is_port_open, wait_until
from tests.gateways.calls.gateways import run_process_group
from tests.gateways.namespace import LAN_ADDRESS, LAN_INTERFACE
from tests.support.webrtc import get_peak_amplitude

CONTROL_PORT = 4444
WAV_HEADER_BYTES = 44
CONFIGURATION = f"""
sip_listen {LAN_ADDRESS}:5070
net_interface {LAN_INTERFACE}
ctrl_tcp_listen 127.0.0.1:{CONTROL_PORT}
audio_source aufile,tone.wav
audio_player aubridge,speaker
audio_alert aubridge,alert
video_source avformat,pattern.avi
video_display fakevideo,display
video_size 320x240
video_fps 10
snd_path .
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module avcodec.so
module avformat.so
module fakevideo.so
module_app account.so
module_app menu.so
module_app ctrl_tcp.so
"""
# Each file outlasts any test: baresip stops sending at the end of its source.
LAVFI_SOURCES_BY_FILE_NAME = {
    "tone.wav": "sine=sample_rate=8000:duration=180",
    "pattern.avi": "testsrc2=size=320x240:rate=10:duration=180",
}


class Baresip:
    def __init__(self, control_stream, working_directory):
        self.control_stream = control_stream
        self.working_directory = working_directory

    def dial_number(self, number="100"):
        self.send_command("dial", f"sip:{number}@{LAN_ADDRESS}")

    def dial_until_ringing(self):
        """Redial while Janus responds 486, as it does until it has released the previous call."""

        def is_ringing_after_dial():
            self.dial_number()
            return self.wait_for_event("CALL_RINGING", "CALL_CLOSED")["type"] == "CALL_RINGING"

        wait_until(is_ringing_after_dial)

    def send_command(self, command, parameters=""):
        message = json.dumps({"command": command, "params": parameters}).encode()
        self.control_stream.write(b"%d:%s," % (len(message), message))
        self.control_stream.flush()

    def wait_for_event(self, *event_types):
        """Return the next event whose type is in `event_types`."""
        while (event := json.loads(self.read_netstring())).get("type") not in event_types:
            pass
        return event

    def read_netstring(self):
        length_digits = b""
        while (character := self.control_stream.read(1)).isdigit():
            length_digits += character
        return self.control_stream.read(int(length_digits) + 1).removesuffix(b",")

    def get_received_peak_amplitude(self):
        recordings = self.working_directory.glob("dump-*-dec.wav")
        return get_peak_amplitude(
            b"".join(path.read_bytes()[WAV_HEADER_BYTES:] for path in recordings)
        )


@contextmanager
def run_baresip(working_directory, username, password, registration_seconds=0):
    for file_name, source in LAVFI_SOURCES_BY_FILE_NAME.items():
        command = ["ffmpeg", "-nostdin", "-v", "error", "-f", "lavfi", "-i", source, file_name]
        subprocess.run(command, cwd=working_directory, check=True)
    (working_directory / "config").write_text(CONFIGURATION)
    (working_directory / "accounts").write_text(
        f"<sip:{username}@{LAN_ADDRESS}>;auth_pass={password};regint={registration_seconds}"
        ";video_codecs=H264\n"
    )

    with run_process_group(["baresip", "-4", "-f", working_directory], cwd=working_directory):
        wait_until(lambda: is_port_open(CONTROL_PORT), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        with (
            socket.create_connection(("127.0.0.1", CONTROL_PORT), timeout=60) as control_socket,
            control_socket.makefile("rwb") as control_stream,
        ):
            yield Baresip(control_stream, working_directory)
