// Every league, club, person and channel here is invented.
const list = (text) => text.trim().split(/,\s*/);

const ITALY = {
    country: "IT",
    meanTempC: 15,
    stadium: (name) => `Stadio ${name}`,
    grounds: list(
        "Comunale, del Sole, delle Vigne, al Faro, dei Pini, della Torre, al Ponte, dei Cedri, del Lago, delle Mura, al Molo, degli Ulivi",
    ),
    firstNames:
        list(`Luca, Marco, Andrea, Matteo, Davide, Simone, Paolo, Nicolò, Federico, Tommaso, Elia, Pietro, Dario,
        Enrico, Fabio, Giulio, Ivano, Oscar, Renato, Valerio`),
    surnames:
        list(`Ferri, Valli, Sarti, Neri, Bellandi, Corsini, Dalmasso, Fabbretti, Gavioli, Lanzetti, Maltoni, Nardelli,
        Olivari, Pedretti, Quarenghi, Ravaioli, Salvetti, Tassinari, Ubaldi, Venturelli, Zanardo, Arcangeli, Bertolla,
        Cassani, De Marchi, Fiorani, Guidotti, Lombardini, Morselli, Novelli, Orlandini, Pagliai, Righetti, Scalzi, Tonelli,
        Vezzani, Zucchelli, D'Amato, Brunori, Caselli, Donadel`),
};

const ENGLAND = {
    country: "GB-ENG",
    meanTempC: 11,
    stadium: (name) => name,
    grounds:
        list(`Mill Lane, Castle Park, The Meadow, Foundry Road, Abbey Ground, Harbour Park, Station Road, The Maltings,
        Priory Lane, Weavers Park, Quarry Road, The Paddock`),
    firstNames:
        list(`Jack, Oliver, Callum, Ethan, Lewis, Mason, Owen, Reece, Sam, Theo, Ben, Dylan, Finley, George, Isaac,
        Kieran, Nathan, Patrick, Alfie, Will`),
    surnames:
        list(`Ashby, Bramley, Cartwright, Denholm, Ellery, Fairclough, Garside, Hartwell, Ingleby, Jessop, Kendrick,
        Lockyer, Marsden, Nettleton, Oakes, Pemberton, Quarrie, Radley, Stanhope, Thackray, Underhill, Varley, Whitlock,
        Yardley, Alcott, Birtles, Cresswick, Dunmore, Farrow, Gledhill, Holroyd, Kitching, Lathom, Merriman, Norcross,
        O'Dwyer, Pickard, Rudkin, Selwyn, Tolhurst, Wadsworth`),
};

const SPAIN = {
    country: "ES",
    meanTempC: 17,
    stadium: (name) => `Estadio ${name}`,
    grounds: list(
        "El Olivar, La Dehesa, Los Álamos, El Mirador, La Ribera, Las Salinas, El Pinar, La Muralla, Los Molinos, El Faro, La Vega, Las Eras",
    ),
    firstNames:
        list(`Álvaro, Borja, Carlos, Diego, Eloy, Fermín, Gonzalo, Héctor, Iker, Javier, Lucas, Mateo, Nacho, Óscar,
        Pablo, Raúl, Sergio, Tomás, Unai, Víctor`),
    surnames:
        list(`Alcaraz, Barrios, Cifuentes, Dueñas, Escudé, Fuentes, Galindo, Higueras, Ibarra, Jurado, Lozoya, Maroto,
        Nogales, Olmedo, Pizarroso, Quiroga, Robledo, Salcedo, Tejada, Urrutia, Valcárcel, Yagüe, Zamorano, Arroyo, Bermejo,
        Cañete, Del Pozo, Espinar, Frías, Garrote, Lastra, Montalvo, Noguera, Ocaña, Peñalver, Requena, Segovia, Toledano,
        Ureña, Villalba, Zafra`),
};

const GERMANY = {
    country: "DE",
    meanTempC: 10,
    stadium: (name) => `${name}stadion`,
    grounds: list("Linden, Auen, Burg, Hafen, Mühlen, Eichen, Tal, Brücken, Heide, Tannen, Ufer, Birken"),
    firstNames:
        list(`Anton, Bastian, Clemens, Dominik, Emil, Florian, Gregor, Hannes, Jonas, Kilian, Lukas, Moritz, Niklas,
        Ole, Philipp, Robin, Sören, Tobias, Valentin, Yannick`),
    surnames:
        list(`Achterberg, Brückner, Claussen, Dörfler, Eichhorn, Falkner, Grünwald, Haberland, Imhoff, Jäckel, Kessler,
        Lindemann, Mehring, Nordhoff, Oswald, Pfister, Quandt, Rehberg, Sattler, Thalheim, Uhlig, Vogler, Wendland, Zeidler,
        Amsel, Bergmann, Dressler, Eckhoff, Fröhlich, Gerlach, Hollweg, Kranich, Lauterbach, Mohr, Niehaus, Pohlmann,
        Reinke, Steinbach, Tiedemann, Wiegand, Zöllner`),
};

const FRANCE = {
    country: "FR",
    meanTempC: 13,
    stadium: (name) => `Stade ${name}`,
    grounds: list(
        "des Tilleuls, du Moulin, de la Falaise, des Remparts, du Phare, des Vignes, de la Source, du Canal, des Cèdres, de la Forge, du Verger, des Dunes",
    ),
    firstNames:
        list(`Adrien, Baptiste, Clément, Damien, Étienne, Florent, Gaël, Hugo, Ismaël, Julien, Kévin, Loïc, Mathis,
        Noé, Olivier, Quentin, Rémi, Sofiane, Théo, Yanis`),
    surnames:
        list(`Aubrac, Beaulieu, Chastain, Delorme, Esnault, Fournel, Gaudin, Hamelin, Isnard, Joubert, Kerbrat, Lavigne,
        Marchais, Noiret, Ollivier, Pellerin, Quesnel, Rivière, Sauvage, Tessier, Vasseur, Arnoux, Bonnaire, Courtin,
        Desjardins, Ferrand, Guérin, Huguet, Jolivet, Le Goff, Maillard, Neveu, Poirier, Rocher, Sénéchal, Thibault,
        Vallois, Bréhant, Cordier, Dufresne, Lemaître`),
};

const PORTUGAL = {
    country: "PT",
    meanTempC: 17,
    stadium: (name) => `Estádio ${name}`,
    grounds: list(
        "da Ribeira, do Farol, das Oliveiras, do Moinho, da Serra, do Cais, das Fontes, do Pinhal, da Ponte, dos Sobreiros, da Lagoa, do Castelo",
    ),
    firstNames:
        list(`Afonso, Bruno, Caetano, Duarte, Edgar, Filipe, Gonçalo, Henrique, Ivo, João, Leandro, Miguel, Nuno,
        Otávio, Paulo, Rui, Simão, Tiago, Vasco, Xavier`),
    surnames:
        list(`Abrantes, Barreiros, Caldeira, Damásio, Esteves, Figueiral, Gouveia, Henriques, Inácio, Janeiro, Lacerda,
        Madureira, Nóbrega, Outeiro, Pimentel, Queirós, Rebelo, Sampaio, Tavares, Valadão, Aguiar, Brandão, Cordeiro,
        Dourado, Falcão, Galvão, Leitão, Macedo, Negrão, Paiva, Quintela, Raposo, Seixas, Trindade, Varela, Amaral, Botelho,
        Couto, Frazão, Loureiro, Mourão`),
};

export const LEAGUES = [
    [
        "Lega Azzurra",
        ITALY,
        `Aurelia, Portonovo, Valdoro, Castelmare, Montecalvo, Rivabella, Borgoalto, Torrechiara, Lagoverde,
        Pietrasole, Roccabruna, Fontelunga`,
    ],
    [
        "Albion League",
        ENGLAND,
        `Northgate, Ashford, Kingsmere, Harwick, Eastmoor, Redcliffe, Stonebridge, Wexcombe, Millhaven,
        Oakhurst, Thornbury Vale, Larkfield`,
    ],
    [
        "Liga Dorada",
        SPAIN,
        `Villaluz, Puertoalto, Miraflores, Sierra Blanca, Almenara, Riofrío, Costaverde, Peñarroja, Valdesol,
        Torrenueva, Las Encinas, Campoamor`,
    ],
    [
        "Adlerliga",
        GERMANY,
        `Rheinfeld, Falkenau, Steinbrück, Lindenthal, Nordhafen, Eisenbach, Grünwalde, Hohenstadt, Seeburg,
        Wolkenried, Tannheim, Marktbrunn`,
    ],
    [
        "Lega Cadetta",
        ITALY,
        `Altavilla, Campofiore, Serravento, Marenostro, Collebianco, Vallombra, Pontelupo, Acquachiara,
        Selvapiana, Capodoro, Poggiorosso, Ventimonti`,
    ],
    [
        "Ligue Étoile",
        FRANCE,
        `Beaurivage, Montclair, Valfleury, Port-Lumière, Rochebrune, Saint-Aubrin, Clairefont, Bellecombe,
        Hautmont, Villerose, Boisjoli, Aiguebelle`,
    ],
    [
        "Crown Division",
        ENGLAND,
        `Brackenfield, Coldwater, Dunmere, Elmstead, Foxley, Greyhaven, Highcliff, Ironbridge, Marlowe,
        Ravenscar, Saltmarsh, Whitmoor`,
    ],
    [
        "Liga Atlântica",
        PORTUGAL,
        `Vilamar, Montalegria, Ribeira Nova, Pedralva, Foz Dourada, Serra Azul, Belavista, Castelinho,
        Porto Sereno, Valverde, Lagoa Branca, Alvorada`,
    ],
].map(([name, land, clubs]) => ({ name, land, clubs: list(clubs) }));

export const CHANNELS = ["Canale Sport", "Calcio Uno", "Arena TV", "Stadio Plus", "Rete Gol"];
