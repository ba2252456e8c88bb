# Relays cameras to phones as Low-Latency HLS. Tested with MediaMTX 1.17.1.
# Run it as the user that camera-egress.nft names. See docs/cameras.md.

# MediaMTX logs the URL of a failed source, whose path or query can hold a credential.
# Set MTX_LOGDESTINATIONS=stdout to diagnose a problem.
logDestinations: []

# Lintel verifies the token of every playlist and segment request.
authMethod: http
authHTTPAddress: http://127.0.0.1:8000/internal/mediamtx/auth
authHTTPExclude:
  - action: api

# The control API is unauthenticated and returns camera passwords. Keep it on loopback.
api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

# nginx terminates TLS and forwards /streams/ to this address.
hls: true
hlsAddress: 127.0.0.1:8888
hlsTrustedProxies: [127.0.0.1]
hlsVariant: lowLatency

# These disable servers only. RTSP sources still work.
rtsp: false
rtmp: false
srt: false
webrtc: false

pathDefaults:
  rtspTransport: tcp

# Lintel creates one path per relayed camera through the control API.
paths: {}
