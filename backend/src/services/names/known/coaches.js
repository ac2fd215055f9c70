/** Head coaches, first name first. It omits those who played after 2017 or share an initial and a surname with a top-flight player. */
export const COACHES = `Massimiliano Allegri|Carlo Ancelotti|Mikel Arteta|Marco Baroni|Marcelo Bielsa|José Bordalás
    |Cristian Chivu|Steve Clarke|Antonio Conte|Zlatko Dalić|Roberto D'Aversa|Luis de la Fuente|Didier Deschamps
    |Roberto De Zerbi|Eusebio Di Francesco|Sean Dyche|Unai Emery|Francesco Farioli|Daniel Farke|Hansi Flick
    |Paulo Fonseca|Thomas Frank|Gianpiero Gasperini|Gennaro Gattuso|Marco Giampaolo|Oliver Glasner|Fabio Grosso
    |Pep Guardiola|Josep Guardiola|Eddie Howe|Fabian Hürzeler|Filippo Inzaghi|Simone Inzaghi|Andoni Iraola
    |Vincenzo Italiano|Ivan Jurić|Jürgen Klopp|Ronald Koeman|Niko Kovač|Frank Lampard|Régis Le Bris
    |Julen Lopetegui|Luis Enrique|Roberto Mancini|Enzo Maresca|Jesse Marsch|Vincenzo Montella|José Mourinho
    |David Moyes|Julian Nagelsmann|Davide Nicola|Nuno Espírito Santo|Scott Parker|Manuel Pellegrini|Stefano Pioli
    |Mauricio Pochettino|Ange Postecoglou|Graham Potter|Ralf Rangnick|Claudio Ranieri|Walid Regragui|Rúben Amorim
    |Kosta Runjaić|Maurizio Sarri|Lionel Scaloni|Diego Simeone|Arne Slot|Ståle Solbakken|Luciano Spalletti
    |Erik ten Hag|Thomas Tuchel|Igor Tudor|Ernesto Valverde|Paolo Vanoli|Patrick Vieira|Murat Yakin|Paolo Zanetti`
    .split("|")
    .map((name) => name.trim());
