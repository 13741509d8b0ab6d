/** The texts of the system's permission prompts. */
export const permissionStrings = {
  location: 'Plotside shows where you are in the trial and proposes the plot you are standing in.',
  bluetooth: 'Plotside connects to a GNSS receiver for a position accurate to centimetres.',
  camera: 'Plotside photographs plots and scans the barcodes on stakes and sample bags.',
  microphone: 'Plotside listens while you dictate a note.',
  speechRecognition: 'Plotside turns a dictated note into text.',
  photoLibrary:
    'Plotside keeps the photos you take with their plots. It doesn’t read your library.',
};
