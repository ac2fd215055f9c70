/** Words that only hold a sentence together. A question made of these and a name is about that name. */
export const GRAMMAR_WORDS = {
    any: `a in me no ok okay i o so vs fc ac as calcio info bro per via`,
    it: `il lo la gli le l un uno una di d da con su tra fra del dello della dei degli delle dell al allo alla ai
        agli alle all dal dallo dalla dai dagli dalle dall nel nello nella nei negli nelle nell sul sullo sulla
        sui sugli sulle sull col coi e ed ad ma se che chi cui non ne ci c ce si mi ti vi li io tu lui lei noi voi
        loro te mio mia miei mie tuo tua tuoi tue questo questa questi queste quest quello quella quelli quelle
        quel quei sto sta stanno stai stiamo stato stata stati sono sei siamo siete era erano sara saranno sarebbe
        sia essere ho hai ha abbiamo avete hanno aveva avuto avere avra fa fanno fai faccio fare fatto va vanno
        vado vai andare viene vengono puo puoi posso possono potresti potrebbe deve devo devi voglio vuoi vorrei
        volevo sai sapere sapresti dimmi dammi dirmi darmi dire dici dice dicono mostra mostrami fammi parlami
        raccontami spiegami elenca elencami elenco lista trova trovami cerca cerco controlla vedere vediamo guarda
        senti ascolta scusa come com cosa cos dove dov quando quanto quanta perche qual quale quali poi pero
        quindi allora dunque anche ancora gia mai sempre solo molto molti molte tanto tanti tante poco pochi poche
        po troppo tutto tutti tutta tutte ogni qualche qualcosa qualcuno altro altra altri altre niente nulla
        nessuno proprio davvero veramente circa quasi abbastanza cosi comunque insomma magari forse oppure mentre
        senza sopra sotto dentro verso dopo prima durante fino qui qua ecco beh boh mah raga ragazzi frate amico
        zio oh eh bene male ora ore volta volte riguardo rispetto secondo informazioni situazione attuale attuali
        generale genere particolare preciso esattamente campionato campionati lega giornata turno stadio campo
        prende prendono preso presi riceve ricevuto becca beccato commette commettono commessi esce escono uscito
        usciti uscita finisce finiscono chiude colleziona produce estrae tiene tenuto mantiene resta rimane
        rimasta serve servono interessa primo alto alta alti alte basso bassa buono buona buoni forte forti bravo
        severo severi curiosita domanda gentilmente cortesia grazie mille ciao buonasera buongiorno salve veloce
        rapido andando facendo finendo pensando finita finite chiuso raccolto supera superano girone linea
        combinato smesso ricordi ricordami rivale`,
    en: `the an of on at to for from by with about into between among across around during since until than then and
        or but if is are was were be been being am do does did done doing have has had having will would can could
        shall should may might must not dont doesnt didnt isnt arent hasnt havent wont you he she it we they him
        her us them my your his its our their this that these those there here what when where which who why how
        whether any some all both each every either other another much many few lot lots very really quite pretty
        just only even still already ever never always again also too up down out off please pls plz mate pal lads
        guys yo um hmm well yes yeah tell show give list find check look looks looking see know want wanna need
        like let lets get gets got getting go goes going gone gonna come comes coming make makes making keep keeps
        kept put say says said pull bring quick quickly actually exactly roughly generally basically anything
        something one ones kind sort type thing things way bit current latest next last first second good bad high
        low big league leagues division round stadium ground pitch football footy soccer information details
        summary overview recap land lands landed hit hits end ends finish produce produces receive receives
        received collect rack racks hand hands dish dishes gives shows shown involving involved feature sees seen
        manage managed strict lenient happy time times wondering curiosity curious question kindly sorry thanks
        cheers hi hey hello evening morning right story deal ahead happened line wise remind typical combined
        went came took saw fell fallen hung swung`,
};

/** Adjectives and expletives that leave the meaning of a statistic unchanged: "key stats", "quanti maledetti punti". */
export const QUALIFIER_WORDS = {
    it: `complet(o|a|i|e) dettagliat(o|a|i|e) aggiornat(o|a|i|e) provvisori(o|a) principal(e|i) generali important(e|i)
        vari(|e) utili chiave base esatt(o|a|i|e) precis(a|i|e) ufficial(e|i) belle bei
        maledett(o|a|i|e) benedett(i|e) cavolo cazzo`,
    en: `full complete detailed updated key main basic general important useful relevant underlying actual exact
        official domestic bloody damn fucking`,
};

/** Ordinary words. One of them is a name only where it is written or placed like one, and none is ever respelled. */
export const EVERYDAY_WORDS = {
    any: `real city united villa sport sporting racing club euro internet online app web video foto bar computer
        social news google festival marketing standard union`,
    it: `acqua aereo albero amore anno anni arte auto bagno ballo bambino bambini banca barba barca basta bella bello
        belle belli bianco bianca bianchi birra blu bocca borsa bosco bravi breve bruno brutto brutta caffe caldo
        calma cambio camera cane cani capire capito capo carne caro cara carta carte caso cassa castello cento
        centro certo chiamare chiama chiaro chiave chiedere cibo cielo citta classe colore colpa colpo comune
        conta conte conti conto coppa corpo corsa corso corte cose costa credo credi cuore cura dare data davanti
        dente destra destro dietro difficile dio diritto dolce domanda domande donna donne dormire dubbio durata
        duro erba errore esame esempio estate eta facile fame famiglia fede felice ferro festa figlio figlia fine
        fiore fiori fiume fondo fonte forza fortuna fratello frutta fuoco gamba gatto gente giorno giorni giovane
        giovani giro giusto grande grandi grasso grazia grosso gruppo guida idea importante inverno isola lago
        lana largo lasagna lasagne latte lato lavoro lavorare legge legno lento lettera letto libero linea lingua
        livello lontano luce luna lungo luogo macchina madre maestro mamma mano mani mare marito massimo
        matematica mela mente mercato mercati mese mesi meta metodo mettere mezzo mille minuto minuti moda modo
        mondo moneta montagna monte morte moto motivo muro natale natura nave nazionale nero nera neri nome nonna
        nord normale nota notizia notizie notte novita numero nuovo nuova nuovi occhio occhi olio ordine oro pace
        padre paese pagare palla pallone pane parco parlare parla parola parole parte passo passare paura pazzo
        pelle pena pensare penso pepe persona persone pesce peso pezzo piace piano piatto piazza piccolo piccola
        piccoli piede piedi pieno pietra pollo ponte porta portare porto posta posto pranzo presto prezzo problema
        pronto prova provare punto quadro ragazza ragazzo ragione re resto ricco riso risposta rosa rossi sacco
        sala sale salvo sangue santo sano scala scelta schifo scuola segno semplice senso serio serie sera signora
        signore sinistra sogno soldi sole sorella speranza spero spesa stella storia strada strano studio subito
        sud tavolo telefono terra testa tifosi tifoso tipo torre torta ufficio uscire uva valle valore vecchio
        vecchia vela veloce venire verde verdi vero vera vicino vino vista vita vivere voce volere zero zona cazzo
        cavolo minchia merda roba tizio bomba pacco tesi tasse cala calare cade cadere crolla cede cresce corre
        salta sbaglia soffre soffrire regge spinge molla pesa vale arriva lascia entra scende sembra aspetta
        chiede manda mette mena portano rompe sente tocca torna usa vola canta piange ride dorme beve gioia terza
        terzo quarta quinto lista falso peccato maledetta solita solito ottimo ottima pessimo pessima scarso tosta
        tosto stanco stanca fresco matto scemo genio mago campione campioni mister curva panchina tribuna disturbo
        indeciso dritto magnifico`,
    en: `able add age ago air animal answer apple area arm art ask baby back bag ball bank base beach bear beautiful
        bed beer begin believe bell better bill bird birthday black block blood blue board boat body book boring
        boss box boy brain bread break bridge bright brother brown build bus business busy cake call calm camp
        capital car care carry case cash castle cat catch cause centre chair change cheap cheese chicken child
        church class clean clear clever close coffee cold colour common company cook cool cost country course
        court cover crazy cross crowd cup cut dad damn dance dark date day days dead deal dear deep die different
        difficult dog door doubt dream dress drink drive drop dry early earth easy east egg else empty enjoy
        enough event example explain eye face fact fair fall family fan fans far farm fast fat father feel feeling
        field fight fill final fine fire fish fit fix flat floor fly follow food foot forest forget free fresh
        friend front fruit full fun funny future garden gas gift girl glad glass god gold grand grant grass gray
        great green grey gross group grow guess guy hair half hall happen happened happening hard hart hate head
        health hear heart heavy hell hill hold hole honest hope hour hours house huge human hunt hurt ice idea
        important iron island job join jump key kid kids kill king kitchen lady lake land lane language large late
        later laugh law lazy learn leave left letter level lie life light line lines link listen little local long
        love luck lucky lunch mad main man march mark market markets master matter maybe meal meat men mess middle
        mile milk mind mine minute minutes miss moment money month months moon mother mount mountain mouth move
        mum name near new nice night noble noise none normal north nose note nothing number ocean odd offer office
        oil old open orange order page pain paint paper park part party pass pay peace people perfect person phone
        photo picture piece place plan plane plant point police pool poor pope post pound pounds power price
        problem proper queen question questions quid quiet race radio rather reach ready reason remember rest rice
        rich ride right ring rise river road rock room rose rough royal run sad safe salt same sand school science
        sea seat seem seems sense serious set sharp ship shop short sick silver simple sing sister sit size sleep
        slow small smart smith soft solid son soon sorry sound south space speak special speed spend spring square
        stand star start state stay step stone stones stop store story street strong study stuff stupid style
        sugar summer sun super sure sweet talk tall tax tea teach terrible test text think third tired together
        tough tour town travel tree trip trouble true trust try turn understand use useful usual view voice wait
        walk wall ward warm wash water wear weird west white whole wide wild window wine winter wise wish wolf
        woman women wonder wood word words work world worry worse wrong yard year years young fuck fucking bloody
        wtf lol outside inside without within below behind beyond today somewhere anyone everyone nobody lately
        barely hardly mostly simply truly honestly seriously basically curious interested thinking planning hoping
        trying backing fancying rubbish awful lovely massive tiny shaky sloppy dodgy deadly lethal clinical
        wasteful exciting bother reckon beats bottle choke chase dominate press rely suffer thrive cope handle batter
        gut`,
};
