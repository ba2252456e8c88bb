# A second MediaMTX instance acts as the camera. ffmpeg publishes its video.
logLevel: warn
rtspAddress: 192.168.10.30:554
rtspTransports: [tcp]
rtspAuthMethods: [digest]
hlsAddress: 192.168.10.30:80
rtmp: false
srt: false
webrtc: false

authInternalUsers:
  - user: viewer
    pass: p@ss#word
    permissions:
      - action: read
  - user: any
    permissions:
      - action: publish

paths:
  stream1:
  redirect:
    source: redirect
    sourceRedirect: rtsp://10.77.0.1:8554/outside
