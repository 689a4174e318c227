# Prints "seconds,hertz" every 10 ms with Praat's default settings; 0 Hz is unvoiced.
form Pitch
  sentence wavPath
endform
Read from file: wavPath$
To Pitch: 0.01, 75, 600
frameCount = Get number of frames
for frame to frameCount
  seconds = Get time from frame number: frame
  hertz = Get value in frame: frame, "Hertz"
  appendInfoLine: seconds, ",", if hertz = undefined then 0 else hertz fi
endfor
